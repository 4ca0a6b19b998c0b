import { catalogueRoutes } from './catalogueRoutes.js';
import { complianceRoutes } from './complianceRoutes.js';
import { credentialRoutes } from './credentialRoutes.js';
import { runNightly } from './nightlyService.js';
import { keepProof } from './proofService.js';

export const routes = [...credentialRoutes, ...catalogueRoutes, ...complianceRoutes];
export const listeners = { 'assignment.changed': keepProof };
export const sweeps = { nightly: (runtime, signal) => runNightly(runtime, { signal }) };
