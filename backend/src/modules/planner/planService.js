// Starting, following and cancelling a plan. Nothing here changes a job or tells a provider.
import { MAX_OPEN_SEATS, MAX_PAIRINGS, MAX_PLAN_MINUTES } from '#domain/planner/limits.js';
import { plannerProblem } from '#domain/planner/problems.js';
import { isBusy } from '#domain/planner/states.js';
import { groupBy, pick } from '#domain/records.js';
import { MINUTE_MS } from '#domain/time/instants.js';
import { countOf } from '#domain/words.js';
import { countRows, newId, sliceOf } from '../../db/rows.js';
import { providerRows } from '../providers/providerQueries.js';
import { allProviders, spanOf } from '../providers/roster.js';
import { calendarsOf, periodOf } from '../schedule/calendarService.js';
import { currentPlan, deletePlan, findPlan, replacePlan, updatePlan } from './planStore.js';
import { planInThread, wakeThread } from './planThreads.js';
import { loadProviders, loadSeats, openJobRows } from './seatQueries.js';

const PROGRESS_EVERY_MS = 400;
const JOB_FIELDS = [
  'id',
  'reference',
  'title',
  'clientName',
  'languagePair',
  'start',
  'end',
  'urgent',
  'teamId',
  'version',
];

const checkSize = async (ctx, request) => {
  const seats = await countRows(openJobRows(ctx, periodOf(ctx, request)));
  const providers = await countRows(providerRows(ctx).where('active', '=', true));
  const most = Math.min(MAX_OPEN_SEATS, Math.floor(MAX_PAIRINGS / providers));
  if (seats > most) {
    throw plannerProblem('plan_too_large', {
      message: `There are ${countOf(seats, 'open job')}, and one plan can take ${most}. ${request.days > 1 ? 'Plan one day at a time.' : 'Offer some from Match first.'}`,
    });
  }
};

const loadWork = async (ctx, request) => {
  const period = periodOf(ctx, request);
  const jobs = await openJobRows(ctx, period).orderBy('id').limit(MAX_OPEN_SEATS).execute();
  const seats = await loadSeats(ctx, jobs);
  const providers = jobs.length ? await loadProviders(ctx, spanOf(jobs)) : [];
  return { jobs, seats, providers };
};

const propose = async (ctx, request, thread) => {
  const [{ jobs, seats, providers }] = await Promise.all([loadWork(ctx, request), wakeThread()]);
  const plan = await planInThread({ ...request, seats, providers, now: ctx.now }, thread);
  return { ...plan, jobs: jobs.map((job) => pick(job, JOB_FIELDS)) };
};

/** The plan's row carries its progress out, and a cancellation on any node back in. */
const run = async (runtime, caller, { id, request }) => {
  const save = (changes) => runtime.write(caller, (ctx) => updatePlan(ctx, id, changes));
  const progress = new Float32Array(new SharedArrayBuffer(Float32Array.BYTES_PER_ELEMENT));
  const stop = new AbortController();
  const overdue = AbortSignal.timeout(MAX_PLAN_MINUTES * MINUTE_MS);
  const heartbeat = setInterval(async () => {
    const isWanted = await save({ progress: progress[0] }).catch(() => false);
    if (!isWanted || overdue.aborted) stop.abort();
  }, PROGRESS_EVERY_MS);
  try {
    const proposal = await propose(runtime.read(caller), request, {
      progress,
      signal: stop.signal,
    });
    clearInterval(heartbeat);
    await save({ status: 'ready', progress: 1, proposal });
  } catch (error) {
    clearInterval(heartbeat);
    await save({ status: 'failed' });
    if (!stop.signal.aborted) throw error;
  }
};

export const startPlan = async (ctx, request, runtime) => {
  if (isBusy(await currentPlan(ctx))) throw plannerProblem('plan_running');
  await checkSize(ctx, request);
  const plan = { id: newId(), status: 'running', progress: 0, request };
  await replacePlan(ctx, plan);
  ctx.afterCommit(() => run(runtime, pick(ctx, ['agency', 'user']), plan));
  return plan;
};

export const showCurrentPlan = async (ctx) => ({
  plan: await currentPlan(ctx, { withProposal: true }),
});

export const discardPlan = async (ctx, id) => {
  const plan = await currentPlan(ctx);
  if (plan?.id !== id) return;
  if (plan.status === 'sending')
    throw plannerProblem('plan_running', { message: 'This plan is being sent.' });
  await deletePlan(ctx, id);
};

/** The calendars, as they are now, of the providers whom the plan would ask. */
export const listPlanRows = async (ctx, id, page) => {
  const { request, proposal } = await findPlan(ctx, id, { withProposal: true });
  const asked = groupBy(proposal?.proposals ?? [], 'providerId');
  const providers = (await allProviders(ctx)).filter((provider) => asked.has(provider.id));
  const { items, ...paging } = sliceOf(providers, page);
  return { ...paging, items: await calendarsOf(ctx, items, periodOf(ctx, request)) };
};
