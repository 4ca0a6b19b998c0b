// Agencies and who belongs to them.
import { accountProblem } from '#domain/accounts/problems.js';
import { found } from '#domain/problems.js';
import { pick } from '#domain/records.js';
import { newId, pageOf } from '../../db/rows.js';
import { userRoom } from '../../runtime/createRuntime.js';
import { actAs } from '../auth/authService.js';
import { providerChanged } from '../providers/roster.js';

const AGENCY_FIELDS = [
  'id',
  'name',
  'timeZone',
  'currency',
  'createdAt',
  'workingLanguage',
  'customLanguages',
  'requiredCredentials',
  'preferStaff',
  'teamAfterMinutes',
];
const USER_FIELDS = [
  'id',
  'authId',
  'agencyId',
  'email',
  'name',
  'phone',
  'role',
  'active',
  'pushToken',
  'profileComplete',
];

export const presentAgency = (agency) => pick(agency, AGENCY_FIELDS);
export const presentUser = (user) => pick(user, USER_FIELDS);

/** Adds the caller to an agency, for which the rest of the transaction and their token then act. */
export const addMember = async (ctx, agency, { role, name }) => {
  const { db, session, now } = ctx;
  const { email } = await db
    .selectFrom('people')
    .select('email')
    .where('id', '=', session.authId)
    .executeTakeFirstOrThrow();
  const user = await db
    .insertInto('users')
    .values({
      id: newId(),
      authId: session.authId,
      agencyId: agency.id,
      email,
      name: name ?? email,
      role,
      profileComplete: Boolean(name),
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  Object.assign(ctx, { agency, user });
  if (role === 'provider') {
    await db.insertInto('providerProfiles').values({ userId: user.id }).execute();
    await providerChanged(ctx, [user.id]);
  }
  ctx.announce('user', user.id);
  await actAs(ctx, user);
  await ctx.emit('user.joined', { user });
  return user;
};

export const createAgency = async (ctx, { adminName, ...fields }) => {
  const agency = await ctx.db
    .insertInto('agencies')
    .values({ id: newId(), ...fields, createdAt: ctx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addMember(ctx, agency, { role: 'admin', name: adminName });
  return presentAgency(agency);
};

const adminRows = ({ db, agency }) =>
  db.selectFrom('users').where('agencyId', '=', agency.id).where('role', '=', 'admin');

export const listAdmins = (ctx, page) => pageOf(adminRows(ctx).select(USER_FIELDS), page, ['id']);

export const activeAdminIds = async (ctx) =>
  (await adminRows(ctx).select('id').where('active', '=', true).execute()).map(({ id }) => id);

export const setMemberActive = async (ctx, { id, role }, active) => {
  const user = found(
    await ctx.db
      .updateTable('users')
      .set({ active })
      .where('id', '=', id)
      .where('agencyId', '=', ctx.agency.id)
      .where('role', '=', role)
      .returningAll()
      .executeTakeFirst(),
  );
  if (role === 'admin' && !(await activeAdminIds(ctx)).length) throw accountProblem('last_admin');
  if (role === 'provider') await providerChanged(ctx, [id]);
  if (!active) ctx.afterCommit(() => ctx.live.emit('disconnect', userRoom(id)));
  ctx.announce('user', id);
  return presentUser(user);
};
