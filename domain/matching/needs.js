import { isOnSite } from '../assignments/kinds.js';
import { credentialNeeds } from '../credentials/clearance.js';
import { rangeOf } from '../time/instants.js';

const appliesTo = (job) => (entry) =>
  entry.clientId ? entry.clientId === job.clientId : entry.consumerKey === job.consumerKey;

/**
 * What a job asks of whoever takes it, worked out once so that judging a provider is cheap.
 * `listEntries` are rows of the preferred and do-not-send lists.
 */
export const needsOf = (job, { agency, client, listEntries }) => {
  const entries = listEntries.filter(appliesTo(job));
  const listed = (list) =>
    new Map(
      entries
        .filter((entry) => entry.list === list)
        .map((entry) => [entry.providerId, entry.clientId ? 'client' : 'consumer']),
    );
  return {
    id: job.id,
    agency,
    serviceType: job.serviceType,
    languages: job.languages.filter((code) => code !== agency.workingLanguage),
    credentials: credentialNeeds(job, client, agency),
    site: isOnSite(job) ? { lat: job.lat, lng: job.lng } : null,
    preferred: listed('preferred'),
    doNotSend: listed('do-not-send'),
    // Last: a literal that starts with a spread gets a shape of its own in V8, which slows Match.
    ...rangeOf(job),
  };
};
