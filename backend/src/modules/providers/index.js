export { routes } from './providerRoutes.js';
