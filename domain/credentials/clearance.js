// Whether a provider's credentials clear them for a job.
import { nameKey } from '../fields.js';
import { lastLocalDay } from '../time/calendar.js';
import { formatDate } from '../time/format.js';
import { joinWords } from '../words.js';

/** The requirements of the agency, the client and the job together. */
export const credentialNeeds = (job, client, agency) => {
  const lastDay = lastLocalDay(job, agency.timeZone);
  return [
    ...agency.requiredCredentials,
    ...client.requiredCredentials,
    ...job.requiredCredentials,
    ...(job.requiredCredentialType ? [[job.requiredCredentialType]] : []),
  ].map((types) => ({ label: joinWords(types, 'or'), typeKeys: types.map(nameKey), lastDay }));
};

const isOfType = (credential, need) => need.typeKeys.includes(credential.typeKey);
const lastsFor = ({ expiresOn }, need) => !expiresOn || expiresOn >= need.lastDay;

// `verifiedAt` outlives expiry, so a credential that has since lapsed still covers earlier work.
const clears = (credential, need) =>
  isOfType(credential, need) && credential.verifiedAt != null && lastsFor(credential, need);

export const meetsNeed = (credentials, need) =>
  credentials.some((credential) => clears(credential, need));

/** Says why the need is met or not. `fix` names a record that a dispatcher can act on. */
export const explainNeed = (credentials, need) => {
  if (meetsNeed(credentials, need)) return { passed: true, text: `${need.label}: verified` };
  const held = credentials.filter((credential) => isOfType(credential, need));
  const pending = held.find(
    (credential) => credential.status === 'pending' && lastsFor(credential, need),
  );
  if (pending) {
    return {
      passed: false,
      text: `${need.label}: credential awaiting review`,
      fix: { kind: 'credential', id: pending.id },
    };
  }
  const lapsed = held.find((credential) => !lastsFor(credential, need));
  if (lapsed)
    return {
      passed: false,
      text: `${need.label}: valid only until ${formatDate(lapsed.expiresOn)}`,
    };
  return {
    passed: false,
    text: `${need.label}: ${held.length ? 'credential rejected' : 'no credential on file'}`,
  };
};
