// The proof of a client's completed jobs over a period.
import { credentialProblem } from '#domain/credentials/problems.js';
import { NOTHING_REQUIRED } from '#domain/credentials/report.js';
import { REVIEW_METHODS } from '#domain/credentials/schemas.js';
import { spanOfDays } from '#domain/time/calendar.js';
import { startingWithin } from '../assignments/jobSpans.js';
import { findClient } from '../clients/clientService.js';
import { csvReply, localCell, pagesOf } from '../exports/csvReply.js';
import { keptProofs } from './proofService.js';

const MAX_PRINTED_JOBS = 5000;

async function* provenJobs(ctx, client, { periodStart, periodEnd }) {
  const period = spanOfDays(periodStart, periodEnd, ctx.agency.timeZone);
  const completed = ctx.db
    .selectFrom('assignments')
    .innerJoin('users', 'users.id', 'providerId')
    .select(['assignments.id', 'reference', 'clientReference', 'start', 'end'])
    .select('users.name as providerName')
    .where('clientId', '=', client.id)
    .where('status', '=', 'completed')
    .$call(startingWithin(period));
  for await (const jobs of pagesOf(completed, ['start', 'assignments.id'])) {
    const proofOf = await keptProofs(ctx, jobs);
    yield jobs.map((job) => ({ ...job, proof: proofOf(job) }));
  }
}

const outcomeOf = ({ proof }) => {
  if (!proof.length) return 'unrequired';
  return proof.every(({ credential }) => credential) ? 'covered' : 'uncovered';
};

export const credentialReport = async (ctx, { clientId, ...period }) => {
  const client = await findClient(ctx, clientId);
  const jobs = [];
  for await (const page of provenJobs(ctx, client, period)) {
    if (jobs.push(...page) > MAX_PRINTED_JOBS) throw credentialProblem('report_too_long');
  }
  const counts = { covered: 0, uncovered: 0, unrequired: 0 };
  for (const job of jobs) counts[outcomeOf(job)] += 1;
  return { clientId, clientName: client.name, ...period, madeAt: ctx.now, counts, jobs };
};

async function* rowPerRequirement(pages) {
  for await (const jobs of pages) {
    yield jobs.flatMap((job) =>
      (job.proof.length ? job.proof : [{ shortfall: NOTHING_REQUIRED }]).map((line) => ({
        ...job,
        ...line,
        ...line.credential,
      })),
    );
  }
}

export const credentialReportCsv = async (ctx, { clientId, ...period }) => {
  const client = await findClient(ctx, clientId);
  const local = (name) => (row) => localCell(row[name], ctx.agency);
  const columns = {
    Job: 'reference',
    Client: () => client.name,
    'Client reference': 'clientReference',
    Start: local('start'),
    End: local('end'),
    Provider: 'providerName',
    Requirement: 'requirement',
    Covered: ({ requirement, credential }) => requirement && Boolean(credential),
    Credential: 'typeName',
    Language: 'languageName',
    State: 'state',
    Number: 'number',
    Issuer: 'issuer',
    'Issued on': 'issuedOn',
    'Valid until': 'expiresOn',
    'Verified at': local('verifiedAt'),
    'Verified by': 'reviewerName',
    'How it was checked': ({ reviewMethod }) => REVIEW_METHODS[reviewMethod],
    'Revoked afterwards': local('revokedAt'),
    Note: 'shortfall',
  };
  const name = `credentials-${period.periodStart}-to-${period.periodEnd}`;
  return csvReply(name, columns, rowPerRequirement(provenJobs(ctx, client, period)));
};
