export { routes } from './exportRoutes.js';
