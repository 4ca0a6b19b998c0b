// Gives services their context: the database, the time, the caller and a way to tell others.
import { EventEmitter } from 'node:events';
import { isDeadlock, locked } from '../db/dialect.js';

const DEADLOCK_RETRIES = 3;

export const userRoom = (userId) => `user:${userId}`;
export const adminsRoom = (agencyId) => `admins:${agencyId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;

export const lockRow = (db, { table, id }) =>
  locked(db, db.selectFrom(table).select('id').where('id', '=', id)).execute();

export const lockPerson = (db, authId) => lockRow(db, { table: 'people', id: authId });

/** Takes a write's first lock, and gives the caller's agency as it then is. */
const takeHold = async (trx, { agency, session }, held) => {
  if (held) await lockRow(trx, held);
  else if (agency)
    return locked(
      trx,
      trx.selectFrom('agencies').selectAll().where('id', '=', agency.id),
    ).executeTakeFirst();
  else if (session) await lockPerson(trx, session.authId);
  return agency;
};

export const createRuntime = ({ db, clock, settings, logger, gateways, features }) => {
  // Carries `emit(rooms, event, payload)`, `join(rooms, room)` and `disconnect(room)` to the sockets.
  const live = new EventEmitter();
  const shared = { settings, logger, gateways, live, caches: new Map() };

  /** A context for reading. `caller` is `{agency, user, session}`, or as much of it as there is. */
  const read = (caller) => ({ ...shared, ...caller, db, now: clock.now() });

  const writingContext = (trx, caller, effects) => {
    const announcements = new Map();
    effects.push(() => {
      for (const { rooms, change } of announcements.values())
        live.emit('emit', [...rooms], 'record:changed', change);
    });
    const ctx = {
      ...read(caller),
      db: trx,
      afterCommit: (effect) => effects.push(effect),
      /** Tells the agency's admins, and `userIds`, that a record changed. */
      announce: (kind, id, userIds = [], { admins = true } = {}) => {
        const key = `${kind}:${id}`;
        if (!announcements.has(key))
          announcements.set(key, { rooms: new Set(), change: { kind, id } });
        const { rooms } = announcements.get(key);
        if (admins) rooms.add(adminsRoom(ctx.agency.id));
        for (const userId of userIds) rooms.add(userRoom(userId));
        // Socket.IO takes no rooms to mean everyone.
        if (!rooms.size) announcements.delete(key);
      },
      emit: async (event, payload) => {
        for (const feature of features) await feature.listeners?.[event]?.(ctx, payload);
      },
    };
    return ctx;
  };

  const runEffect = async (effect) => {
    try {
      await effect();
    } catch (error) {
      logger.error({ err: error }, 'work after a commit failed');
    }
  };

  /**
   * Runs `work` in one transaction that holds the caller's agency, so an agency's writes happen one
   * at a time on both databases and a service may read, decide, then write. The agency is locked
   * before any person; a caller without an agency holds only their own person. With `held`, a
   * `{table, id}`, it holds that row alone, and may write only what belongs to that row.
   */
  const transact = async (caller, work, held, attempt = 0) => {
    const effects = [];
    try {
      const result = await db.transaction().execute(async (trx) => {
        const agency = await takeHold(trx, caller, held);
        return work(writingContext(trx, { ...caller, agency }, effects));
      });
      effects.forEach(runEffect);
      return result;
    } catch (error) {
      if (isDeadlock(error) && attempt < DEADLOCK_RETRIES)
        return transact(caller, work, held, attempt + 1);
      throw error;
    }
  };

  // Waiting here, not on the agency's row, leaves PostgreSQL's connections free for everyone else.
  // Only the next in line waits on the row, so that it starts the moment that the last one commits.
  const lastInLine = new Map();
  const write = async (caller, work, held) => {
    const id = held ? `${held.table}:${held.id}` : caller.agency?.id;
    if (!id) return transact(caller, work);
    const ahead = lastInLine.get(id);
    let moveUp;
    const place = new Promise((resolve) => (moveUp = resolve));
    lastInLine.set(id, place);
    await ahead;
    const start = (ctx) => {
      moveUp();
      return work(ctx);
    };
    return transact(caller, start, held).finally(() => {
      moveUp();
      if (lastInLine.get(id) === place) lastInLine.delete(id);
    });
  };

  return { ...shared, db, clock, features, read, write };
};
