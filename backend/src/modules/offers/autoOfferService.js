// Keeps the best providers offered, moving down the list. All of its state is in the job's row.
import { checkOfferable, hasStarted } from '#domain/assignments/offers.js';
import { letOthersRun } from '../../runtime/pacing.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import { changeAssignment, findAssignment } from '../assignments/assignmentStore.js';
import { suggestProviders } from '../matching/matchService.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { sendOffers } from './offerService.js';
import { findSettled, pendingOffersOf } from './offerStore.js';

/** Expires what has lapsed and, with auto-offer on, asks the next in line or tells the admins that nobody is left. */
export const advanceOffers = async (ctx, id) => {
  const job = await findSettled(ctx, id);
  if (!job.autoOffer) return;
  const pendingCount = (await pendingOffersOf(ctx, job)).length;
  const places = job.autoOffer.atOnce - pendingCount;
  const started = hasStarted(job, ctx.now);
  const next = places > 0 && !started ? await suggestProviders(ctx, [job], places) : [];
  if (next.length) await sendOffers(ctx, job, next, { automatic: true });
  else if (!pendingCount) {
    await changeAssignment(
      ctx,
      job,
      { autoOffer: null, unfilledReason: started ? null : 'nobody-left' },
      { action: 'auto-offer-ended', automatic: true },
    );
    await notifyAboutJobs(ctx, await activeAdminIds(ctx), started ? 'unfilled' : 'nobody-left', [
      job,
    ]);
  }
};

export const startAutoOffer = async (ctx, id, autoOffer) => {
  const job = await findAssignment(ctx, id);
  checkOfferable(job, 0, ctx.now);
  await changeAssignment(
    ctx,
    job,
    { autoOffer },
    { action: 'auto-offer-started', details: autoOffer },
  );
  await advanceOffers(ctx, id);
};

export const stopAutoOffer = async (ctx, id) => {
  const job = await findAssignment(ctx, id);
  if (job.autoOffer)
    await changeAssignment(ctx, job, { autoOffer: null }, { action: 'auto-offer-stopped' });
};

export const sweepOffers = async (runtime, signal) => {
  const { db, clock } = runtime;
  const lapsed = db
    .selectFrom('offers')
    .select(['assignmentId as id', 'agencyId'])
    .where('status', '=', 'pending')
    .where('expiresAt', '<=', clock.now());
  const running = db
    .selectFrom('assignments')
    .select(['id', 'agencyId'])
    .where('autoOffer', 'is not', null);
  for (const { id, agencyId } of await lapsed.union(running).execute()) {
    if (signal?.aborted) return;
    // One job's failure must not hold up those behind it at every sweep.
    await runtime
      .write({ agency: { id: agencyId } }, (ctx) => advanceOffers(ctx, id))
      .catch((error) => runtime.logger.error({ err: error }, 'offers could not be advanced'));
    await letOthersRun();
  }
};
