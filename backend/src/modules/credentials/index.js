import { catalogueRoutes } from './catalogueRoutes.js';
import { credentialRoutes } from './credentialRoutes.js';

export const routes = [...credentialRoutes, ...catalogueRoutes];
