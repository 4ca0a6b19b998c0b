// A provider's secret calendar address. Only its hash is kept, so it is shown once.
import { randomBytes } from 'node:crypto';
import { digest } from '../../middleware/authenticate.js';
import { publicAddress } from '../appSettings/publicAddress.js';

const ownFeed = ({ db, user }) =>
  db.selectFrom('calendarFeeds').selectAll().where('userId', '=', user.id).executeTakeFirst();

export const showFeed = async (ctx) => {
  const feed = await ownFeed(ctx);
  return {
    active: Boolean(feed?.secretHash),
    createdAt: feed?.createdAt ?? null,
    includeAddress: feed?.includeAddress ?? false,
  };
};

const saveFeed = async (ctx, fields) => {
  await ctx.db
    .insertInto('calendarFeeds')
    .values({ userId: ctx.user.id, ...fields })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fields))
    .execute();
  ctx.announce('calendarFeed', ctx.user.id, [ctx.user.id], { admins: false });
  return showFeed(ctx);
};

export const renewFeed = async (ctx) => {
  const secret = randomBytes(24).toString('base64url');
  const path = `/calendars/${secret}.ics`;
  const feed = await saveFeed(ctx, { secretHash: digest(secret), createdAt: ctx.now });
  return { ...feed, path, url: publicAddress(ctx.settings, path) };
};

export const revokeFeed = (ctx) => saveFeed(ctx, { secretHash: null, createdAt: null });

/** The option changes every event, so it raises every SEQUENCE. */
export const setFeedOptions = async (ctx, { includeAddress }) =>
  saveFeed(ctx, { includeAddress, revision: ((await ownFeed(ctx))?.revision ?? 0) + 1 });
