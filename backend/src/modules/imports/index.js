import { emailInvites } from './inviteDelivery.js';
import { startFromInvite } from './rosterImport.js';
import { resumeImports } from './saveService.js';

export { routes } from './importRoutes.js';

export const listeners = { 'invite.redeemed': startFromInvite };

export const sweeps = { resumeImports, emailInvites };
