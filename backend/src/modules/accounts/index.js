export { routes } from './accountRoutes.js';
