import { forgetExpired } from './authService.js';

export { routes } from './authRoutes.js';
export const sweeps = { forgetExpired };
