// Providers, their credentials, and the invites that wait for them.
import { languageName } from '#domain/languages/languages.js';
import { labelOf } from '#domain/spreadsheets/columns.js';
import { listCredentials } from '../credentials/credentialViews.js';
import { openPersonalInvites } from '../imports/rosterImport.js';
import { filterProviders } from '../providers/providerService.js';
import { csvReply, everyPage, localCell, pagesOf } from './csvReply.js';

const ROSTER_FIELDS = [
  ...['name', 'email', 'phone', 'serviceTypes', 'languages', 'payRate', 'homeAddress'],
  ...['travelRadiusKm', 'isStaff', 'rating', 'active'],
];

export const exportProviders = async (ctx, filters) => {
  const languages = (provider) => provider.languages.map((code) => languageName(code, ctx.agency));
  const columns = ROSTER_FIELDS.map((field) => [
    labelOf('providers', field),
    field === 'languages' ? languages : field,
  ]);
  return csvReply('providers', Object.fromEntries(columns), [await filterProviders(ctx, filters)]);
};

export const exportCredentials = (ctx, filters) =>
  csvReply(
    'credentials',
    {
      Provider: 'providerName',
      Type: 'typeName',
      Number: 'number',
      Issuer: 'issuer',
      Language: 'languageName',
      State: 'state',
      Issued: 'issuedOn',
      Expires: 'expiresOn',
      Status: 'status',
      'Reviewed by': 'reviewerName',
      Reviewed: ({ reviewedAt }) => localCell(reviewedAt, ctx.agency),
      'Reason for rejection': 'rejectReason',
      Document: ({ fileUrl }) => Boolean(fileUrl),
    },
    everyPage((page) => listCredentials(ctx, { ...filters, ...page })),
  );

// An invite's code stays text even where it reads like a number, as 34679E34 does.
const inHalves = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;

export const exportInvites = (ctx) =>
  csvReply(
    'invites',
    {
      Name: ({ profile }) => profile.name,
      'E-mail': 'email',
      Phone: ({ profile }) => profile.phone,
      'Invite code': ({ code }) => inHalves(code),
      'Valid until': ({ expiresAt }) => localCell(expiresAt, ctx.agency),
      'E-mailed': ({ emailedAt }) => localCell(emailedAt, ctx.agency),
    },
    pagesOf(openPersonalInvites(ctx).selectAll(), ['email', 'code']),
  );
