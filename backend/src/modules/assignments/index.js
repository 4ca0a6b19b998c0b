export { routes } from './assignmentRoutes.js';
