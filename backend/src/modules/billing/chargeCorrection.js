// Mends the client or rates of finished work, which can no longer be edited.
import { changesTerms } from '#domain/assignments/changes.js';
import { dispatchProblem } from '#domain/assignments/problems.js';
import { changesPay, isChargeable } from '#domain/billing/lines.js';
import { CORRECTABLE_CHARGES } from '#domain/billing/schemas.js';
import { differences, pick } from '#domain/records.js';
import { changeAssignment, findAssignment } from '../assignments/assignmentStore.js';
import { searchTextOf } from '../assignments/bookingService.js';
import { clientsNamed } from '../clients/clientQueries.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { currentTerms } from './termsService.js';

export const correctCharges = async (ctx, id, { reason, ...typed }) => {
  const job = await findAssignment(ctx, id);
  if (!isChargeable(job))
    throw dispatchProblem('wrong_assignment_status', { message: 'This job has no charges yet.' });

  const corrected = { ...job, ...differences(job, typed) };
  const client = (await clientsNamed(ctx, [corrected.clientName]))(corrected.clientName);
  const changes = differences(job, {
    ...typed,
    clientId: client.id,
    clientName: client.name,
    searchText: searchTextOf(corrected, client),
  });
  const was = pick(
    job,
    CORRECTABLE_CHARGES.filter((name) => name in changes),
  );
  if (!Object.keys(was).length) return;

  // Set here, so that an invoice can refuse terms that would change its total.
  if (changes.clientId && job.providerId) changes.billingTerms = await currentTerms(ctx, client.id);
  if (changesTerms(changes)) changes.version = job.version + 1;
  const after = await changeAssignment(ctx, job, changes, {
    action: 'charges-corrected',
    details: { was, now: pick(changes, Object.keys(was)), reason },
  });
  if (job.providerId && changesPay(job, after))
    await notifyAboutJobs(ctx, [job.providerId], 'pay-corrected', [job]);
};
