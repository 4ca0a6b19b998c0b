export { routes } from './clientRoutes.js';
