import { sweepOffers } from './autoOfferService.js';

export { routes } from './offerRoutes.js';
export const sweeps = { sweepOffers };
