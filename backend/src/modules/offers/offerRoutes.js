import { z } from 'zod';
import {
  autoOfferSchema,
  datesSchema,
  declineSchema,
  offersSchema,
  reassignSchema,
  seriesAcceptSchema,
  versionSchema,
} from '#domain/assignments/schemas.js';
import { listOf, MAX_PAGE_SIZE, pageQuery, recordId } from '#domain/fields.js';
import { ADMINS, PROVIDERS } from '../../middleware/authenticate.js';
import { jobAction } from '../assignments/jobAction.js';
import { advanceOffers, startAutoOffer, stopAutoOffer } from './autoOfferService.js';
import { acceptOffer, acceptSeries, declineOffer, reassign } from './holdService.js';
import { listOffersOfJob, listOwnOffers, markOffersSeen } from './offerLists.js';
import { offerSeriesTo, offerTo, offerToBest, withdrawOffer } from './offerService.js';

// Auto-offer moves on at once, without waiting for the sweep.
const withdrawAndAdvance = async (ctx, id, body) => {
  await withdrawOffer(ctx, id, body);
  await advanceOffers(ctx, id);
};

const offer = (ctx, id, { providerIds, dates }) =>
  (dates === 'later' ? offerSeriesTo : offerTo)(ctx, id, providerIds);

export const routes = [
  {
    method: 'get',
    path: '/offers',
    summary: "The caller's offers, newest first",
    access: PROVIDERS,
    query: pageQuery.extend({ current: z.stringbool().optional() }),
    handle: (ctx, { query }) => listOwnOffers(ctx, query),
  },
  {
    method: 'post',
    path: '/offers/seen',
    summary: 'Record that offers were on screen',
    access: PROVIDERS,
    body: z.object({ offerIds: listOf('Offers', recordId(), { min: 1, max: MAX_PAGE_SIZE }) }),
    handle: (ctx, { body }) => markOffersSeen(ctx, body),
  },
  {
    method: 'get',
    path: '/assignments/:id/offers',
    summary: "A job's offers, newest first",
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { params, query }) => listOffersOfJob(ctx, params.id, query),
  },
  jobAction(
    'offers',
    ADMINS,
    'Offer a job to up to 5 providers. With dates=later, the rest of its series too',
    offer,
    offersSchema.extend(datesSchema.shape),
  ),
  jobAction(
    'offer-to-best',
    ADMINS,
    'Offer a job to the best providers not yet asked',
    offerToBest,
    datesSchema,
  ),
  jobAction(
    'withdraw-offer',
    ADMINS,
    "Withdraw one provider's pending offer",
    withdrawAndAdvance,
    reassignSchema,
  ),
  jobAction(
    'auto-offer',
    ADMINS,
    'Keep offering down the list until the job is filled',
    startAutoOffer,
    autoOfferSchema,
  ),
  jobAction('stop-auto-offer', ADMINS, 'Stop auto-offer; pending offers stay', stopAutoOffer),
  jobAction('reassign', ADMINS, 'Give a job straight to one provider', reassign, reassignSchema),
  jobAction('accept', PROVIDERS, 'Accept an offer', acceptOffer, versionSchema),
  jobAction(
    'accept-series',
    PROVIDERS,
    'Accept each offered date that fits; `outcome` lists the rest',
    acceptSeries,
    seriesAcceptSchema,
  ),
  jobAction(
    'decline',
    PROVIDERS,
    'Decline an offer, or with dates=later the rest of its series too',
    declineOffer,
    declineSchema,
  ),
];
