// A repeated write gets its first reply, which is stored in that write's own transaction.
import { problem } from '#domain/problems.js';
import { addHours } from '#domain/time/instants.js';
import { digest } from './authenticate.js';

const REMEMBERED_HOURS = 48;

export const onlyOnce = async ({ db, session, now }, request, input, work) => {
  const header = request.get('Idempotency-Key');
  if (!header || !session) return work();

  const { authId } = session;
  const key = digest(header);
  const fingerprint = digest(
    JSON.stringify([
      request.method,
      request.originalUrl,
      input.body,
      input.file && digest(input.file.buffer),
    ]),
  );
  const earlier = await db
    .selectFrom('idempotentReplies')
    .selectAll()
    .where('authId', '=', authId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier) {
    if (earlier.fingerprint !== fingerprint) throw problem('idempotency_key_reused');
    return JSON.parse(earlier.reply);
  }

  const reply = (await work()) ?? {};
  await db
    .insertInto('idempotentReplies')
    .values({
      authId,
      key,
      fingerprint,
      reply: JSON.stringify(reply),
      expiresAt: addHours(now, REMEMBERED_HOURS),
    })
    // Writes that hold different rows can meet here, if a caller gives both one key.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return reply;
};
