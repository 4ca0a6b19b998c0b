import { isOfferOpen } from '#domain/assignments/offers.js';
import { describeClash, findClash } from '#domain/matching/eligibility.js';
import { fitFor, warningsOf } from '#domain/matching/fit.js';
import { indexBy, valuesOf } from '#domain/records.js';
import { addHours } from '#domain/time/instants.js';
import { pageOf, whereIn } from '../../db/rows.js';
import { assignmentRows, findAssignment } from '../assignments/assignmentStore.js';
import { presentAssignments, presentOffer } from '../assignments/assignmentViews.js';
import { loadNeeds } from '../matching/matchQueries.js';
import { candidatesById, spanOf } from '../providers/roster.js';

const RECENTLY_CLOSED_HOURS = 24;

/** For each job, what the calling provider should know before accepting, their other agencies' work included. */
const conflictsOf = async (ctx, jobs) => {
  if (!jobs.length) return new Map();
  const [provider] = await candidatesById(ctx, [ctx.user.id], spanOf(jobs), { ownView: true });
  return new Map(
    (await loadNeeds(ctx, jobs)).map((needs) => {
      const clash = findClash(provider, needs);
      return [
        needs.id,
        {
          clash: clash ? describeClash(clash, ctx.agency.timeZone) : null,
          warnings: warningsOf(fitFor(needs)(provider)),
        },
      ];
    }),
  );
};

const laterOffer = ({ selectFrom }) =>
  selectFrom('offers as later')
    .select('later.id')
    .whereRef('later.assignmentId', '=', 'offers.assignmentId')
    .whereRef('later.providerId', '=', 'offers.providerId')
    .whereRef('later.id', '>', 'offers.id');

/** Those pending, and those lately lost and not replaced, which stay on screen to say why. */
const currentOfferIds = ({ db, user, now }) => {
  const own = db.selectFrom('offers').select('id').where('providerId', '=', user.id);
  const lost = own
    .where('status', 'in', ['withdrawn', 'expired'])
    .where('closedAt', '>', addHours(now, -RECENTLY_CLOSED_HOURS))
    .where(({ not, exists }) => not(exists(laterOffer)));
  return own.where('status', '=', 'pending').unionAll(lost);
};

export const listOwnOffers = async (ctx, { current, ...page }) => {
  const { db, user, now } = ctx;
  const all = db.selectFrom('offers').selectAll();
  const offers = current
    ? all.where('id', 'in', currentOfferIds(ctx))
    : all.where('providerId', '=', user.id);
  const { items, nextCursor } = await pageOf(offers, page, ['id'], 'desc');
  const jobs = await whereIn(assignmentRows(ctx), 'id', valuesOf(items, 'assignmentId'));
  const views = indexBy(await presentAssignments(ctx, jobs), 'id');
  const openIds = new Set(
    items.filter((offer) => isOfferOpen(offer, now)).map(({ assignmentId }) => assignmentId),
  );
  const conflicts = await conflictsOf(
    ctx,
    jobs.filter(({ id }) => openIds.has(id)),
  );
  return {
    nextCursor,
    items: items.map((offer) => ({
      ...presentOffer(offer, now),
      assignment: views.get(offer.assignmentId),
      ...(isOfferOpen(offer, now)
        ? conflicts.get(offer.assignmentId)
        : { clash: null, warnings: [] }),
    })),
  };
};

export const listOffersOfJob = async (ctx, id, page) => {
  await findAssignment(ctx, id);
  const offers = ctx.db
    .selectFrom('offers')
    .innerJoin('users', 'users.id', 'providerId')
    .selectAll('offers')
    .select('users.name')
    .where('assignmentId', '=', id)
    .where('direct', '=', false);
  const { items, nextCursor } = await pageOf(offers, page, ['offers.id'], 'desc');
  return {
    nextCursor,
    items: items.map((offer) => ({ ...presentOffer(offer, ctx.now), providerName: offer.name })),
  };
};

export const markOffersSeen = async (ctx, { offerIds }) => {
  const seen = await ctx.db
    .updateTable('offers')
    .set({ seenAt: ctx.now })
    .where('providerId', '=', ctx.user.id)
    .where('id', 'in', offerIds)
    .where('seenAt', 'is', null)
    .returning('assignmentId')
    .execute();
  const assignmentIds = seen.map(({ assignmentId }) => assignmentId);
  for (const id of assignmentIds) ctx.announce('assignment', id, [ctx.user.id]);
  await ctx.emit('offers.seen', { assignmentIds });
};
