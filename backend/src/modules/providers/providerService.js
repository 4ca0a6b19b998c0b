import { searchKey } from '#domain/fields.js';
import { resolveLanguages } from '#domain/languages/languages.js';
import { found } from '#domain/problems.js';
import { pick } from '#domain/records.js';
import { geocode } from '../../gateways/geocoder/geocode.js';
import { providerRows } from './providerQueries.js';
import { allProviders, providerChanged } from './roster.js';

const OWN_FIELDS = [
  'serviceTypes',
  'languages',
  'payRate',
  'isStaff',
  'homeAddress',
  'home',
  'travelRadiusKm',
  'sharesBusyTimes',
];
const PROFILE_FIELDS = [...OWN_FIELDS, 'rating'];

const presentProvider = (provider) =>
  pick(provider, [
    'id',
    'userId',
    'agencyId',
    'role',
    'name',
    'email',
    'phone',
    'active',
    'profileComplete',
    ...PROFILE_FIELDS,
  ]);

export const findProvider = async (ctx, id) =>
  presentProvider(found(await providerRows(ctx).where('users.id', '=', id).executeTakeFirst()));

export const ownProfile = async (ctx) =>
  pick(await findProvider(ctx, ctx.user.id), ['userId', ...OWN_FIELDS]);

const countByStatus = (credentials) =>
  credentials.reduce(
    (counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }),
    {},
  );

export const presentListedProvider = (provider) => ({
  ...presentProvider(provider),
  credentialCounts: countByStatus(provider.credentials),
});

export const filterProviders = async (
  ctx,
  { search, serviceType, language, credentialStatus, active },
) => {
  const words = search && searchKey(search);
  const [code] = language ? resolveLanguages([language], ctx.agency, 'language') : [];
  return (await allProviders(ctx)).filter(
    (provider) =>
      (!words || provider.searchText.includes(words)) &&
      (!serviceType || provider.serviceTypes.includes(serviceType)) &&
      (!code || provider.languages.includes(code)) &&
      (!credentialStatus ||
        provider.credentials.some(({ status }) => status === credentialStatus)) &&
      (active === undefined || provider.active === active),
  );
};

/** Undefined when the home base is left alone, and null when it is cleared. */
export const locateHome = async (ctx, { homeAddress }) =>
  homeAddress && pick(await geocode(ctx, homeAddress, 'homeAddress'), ['lat', 'lng', 'place']);

export const saveProvider = async (ctx, id, fields, home) => {
  await findProvider(ctx, id);
  const contact = pick(fields, ['name', 'phone']);
  const profile = {
    ...pick(fields, PROFILE_FIELDS),
    userId: id,
    home,
    languages: fields.languages && resolveLanguages(fields.languages, ctx.agency),
  };
  if (Object.keys(contact).length)
    await ctx.db.updateTable('users').set(contact).where('id', '=', id).execute();
  await ctx.db.updateTable('providerProfiles').set(profile).where('userId', '=', id).execute();
  await providerChanged(ctx, [id]);
  return findProvider(ctx, id);
};
