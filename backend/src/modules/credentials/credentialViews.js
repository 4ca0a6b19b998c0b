// Credentials as callers see them, singly and in lists.
import { catalogueOf } from '#domain/credentials/catalogue.js';
import { daysLeft, expiringFrom, isRenewed, renewalOf } from '#domain/credentials/expiry.js';
import { CREDENTIAL_FIELDS } from '#domain/credentials/schemas.js';
import { languageName } from '#domain/languages/languages.js';
import { groupBy, indexBy, pick, valuesOf } from '#domain/records.js';
import { agencyToday } from '#domain/time/calendar.js';
import { pageOf, sliceOf, whereIn } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { userNames } from '../accounts/userNames.js';
import { describeFiles, fileUrl } from '../files/fileStore.js';
import { allProviders } from '../providers/roster.js';
import { credentialRows, keptCredentials } from './credentialStore.js';

const ALERTS_SHOWN = 3;
const SHOWN_FIELDS = [
  'id',
  'providerId',
  ...CREDENTIAL_FIELDS,
  'status',
  'version',
  'verifiedAt',
  'reviewedBy',
  'reviewedAt',
  'reviewMethod',
  'rejectReason',
  'revoked',
  'renewsId',
  'createdAt',
];

export const presentCredentials = async (ctx, rows) => {
  const catalogue = catalogueOf(ctx.agency);
  const today = agencyToday(ctx);
  const providerIds = valuesOf(rows, 'providerId');
  const nameOf = await userNames(ctx, [...providerIds, ...rows.map((row) => row.reviewedBy)]);
  const fileOf = await describeFiles(
    ctx,
    rows.map(({ fileId }) => fileId),
  );
  const held = groupBy(
    await whereIn(keptCredentials(ctx), 'providerId', providerIds),
    'providerId',
  );

  return rows.map((row) => {
    const renewal = renewalOf(row, held.get(row.providerId) ?? [], catalogue);
    return {
      ...pick(row, SHOWN_FIELDS),
      typeName: catalogue.nameOf(row.type),
      languageName: row.language && languageName(row.language, ctx.agency),
      providerName: nameOf(row.providerId),
      reviewerName: nameOf(row.reviewedBy),
      daysLeft: daysLeft(row, today),
      renewal: renewal ? pick(renewal, ['id', 'status']) : null,
      fileUrl: fileUrl(row.fileId),
      file: fileOf(row.fileId),
    };
  });
};

export const presentCredential = async (ctx, row) => (await presentCredentials(ctx, [row]))[0];

/** The full records for short ones from the roster, in the same order. */
export const presentFromRoster = async (ctx, credentials) => {
  const ids = credentials.map(({ id }) => id);
  const rows = indexBy(await whereIn(keptCredentials(ctx), 'id', ids), 'id');
  return presentCredentials(ctx, ids.map((id) => rows.get(id)).filter(Boolean));
};

/** Active providers' credentials that run out within 30 days and have no verified renewal, soonest first. */
const expiringCredentials = async (ctx, { providerId, status } = {}) => {
  const catalogue = catalogueOf(ctx.agency);
  const isExpiring = expiringFrom(agencyToday(ctx));
  return (await allProviders(ctx))
    .filter(({ active, credentials }) => active && credentials.some(isExpiring))
    .filter(({ id }) => !providerId || id === providerId)
    .filter(({ id }) => isAdmin(ctx) || id === ctx.user.id)
    .flatMap(({ credentials }) =>
      credentials.filter((each) => isExpiring(each) && !isRenewed(each, credentials, catalogue)),
    )
    .filter((credential) => !status || credential.status === status)
    .sort((a, b) => (a.expiresOn + a.id < b.expiresOn + b.id ? -1 : 1));
};

const filteredRows = (ctx, { providerId, status }) =>
  credentialRows(ctx)
    .$if(Boolean(providerId), (rows) => rows.where('providerId', '=', providerId))
    .$if(Boolean(status), (rows) => rows.where('status', '=', status));

export const listCredentials = async (ctx, query) => {
  if (query.expiring) {
    const page = sliceOf(await expiringCredentials(ctx, query), query);
    return { ...page, items: await presentFromRoster(ctx, page.items) };
  }
  const page = await pageOf(filteredRows(ctx, query), query, ['id']);
  return { ...page, items: await presentCredentials(ctx, page.items) };
};

export const summariseCredentials = async (ctx) => {
  const expiring = await expiringCredentials(ctx);
  let pending = 0;
  for (const { active, credentials } of await allProviders(ctx))
    for (const { status } of credentials) if (active && status === 'pending') pending += 1;
  return {
    pending,
    expiring: expiring.length,
    soonest: await presentFromRoster(ctx, expiring.slice(0, ALERTS_SHOWN)),
  };
};
