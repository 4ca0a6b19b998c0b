// The credential report that an agency hands to a client or an auditor.
import { html } from '../documents/html.js';
import { facts, muted, printable, table } from '../documents/printable.js';
import { localDate } from '../time/calendar.js';
import { formatDate, formatHours } from '../time/format.js';
import { countOf } from '../words.js';
import { REVIEW_METHODS } from './schemas.js';
import { STATE_NAMES } from './states.js';

export const NOTHING_REQUIRED = 'No credential was required';

/** "Court certification (Spanish, Maryland)" */
export const credentialTitle = ({ typeName, languageName, state }) => {
  const bounds = [languageName, STATE_NAMES[state]].filter(Boolean);
  return bounds.length ? `${typeName} (${bounds.join(', ')})` : typeName;
};

export const validityWords = ({ expiresOn }) =>
  expiresOn ? `valid until ${formatDate(expiresOn)}` : 'no expiry';

export const verificationWords = ({ reviewerName, verifiedAt, reviewMethod }, timeZone) =>
  [
    `Verified ${formatDate(localDate(verifiedAt, timeZone))}${reviewerName ? ` by ${reviewerName}` : ''}`,
    REVIEW_METHODS[reviewMethod],
  ]
    .filter(Boolean)
    .join('. ');

export const revocationWords = ({ revokedAt }, timeZone) =>
  revokedAt && `Revoked afterwards, on ${formatDate(localDate(revokedAt, timeZone))}`;

const proofLine = (line, timeZone) => {
  const { requirement, credential, shortfall } = line;
  if (!credential) return html`<p><strong>Not covered. ${requirement}: ${shortfall}</strong></p>`;
  const revoked = revocationWords(line, timeZone);
  return html`<p>
      <strong>${credentialTitle(credential)}</strong> ${credential.number}, ${credential.issuer},
      ${validityWords(credential)}
    </p>
    ${muted(verificationWords(credential, timeZone))}
    ${revoked && html`<p><strong>${revoked}</strong></p>`}`;
};

export const reportDocument = (report, { name, timeZone }) => {
  const { clientName, periodStart, periodEnd, jobs, counts, madeAt } = report;
  const columns = [
    {
      label: 'Job',
      kind: 'unbroken',
      value: (job) => html`${job.reference}${muted(job.clientReference)}`,
    },
    {
      label: 'Date',
      kind: 'unbroken',
      value: (job) =>
        html`${formatDate(localDate(job.start, timeZone))}${muted(formatHours(job, timeZone))}`,
    },
    { label: 'Provider', kind: 'unbroken', value: (job) => job.providerName },
    {
      label: 'Credentials on the day',
      value: ({ proof }) =>
        proof.length ? proof.map((line) => proofLine(line, timeZone)) : muted(NOTHING_REQUIRED),
    },
  ];
  return printable({
    title: 'Credential report',
    issuer: name,
    body: [
      facts([
        ['Client', clientName],
        ['Period', `${formatDate(periodStart)} to ${formatDate(periodEnd)}`],
        [
          countOf(jobs.length, 'completed job'),
          `${counts.covered} covered\n${counts.uncovered} not covered\n${counts.unrequired} with no requirement`,
        ],
        ['Made', formatDate(localDate(madeAt, timeZone))],
      ]),
      table(columns, jobs),
    ],
  });
};
