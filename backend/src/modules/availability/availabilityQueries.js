import { addDays } from '#domain/time/calendar.js';

/** Weekly blocks, and the dated ones that can reach `first` or later. */
export const blockRows = ({ db }, first) =>
  db
    .selectFrom('availabilityBlocks')
    .selectAll()
    .$if(Boolean(first), (query) =>
      query.where((where) =>
        where.or([where('date', 'is', null), where('date', '>=', addDays(first, -1))]),
      ),
    );

export const blocksFrom = (ctx, providerId, first) =>
  blockRows(ctx, first).where('providerId', '=', providerId).execute();
