import { z } from 'zod';
import { busyFor, copyDay, daysOff, freeToday, weeklyHours } from '#domain/availability/edits.js';
import {
  availabilityBlockSchema,
  busySchema,
  copyDaySchema,
  daysOffSchema,
  MAX_BLOCKS,
  removeBlocksSchema,
  weeklyHoursSchema,
} from '#domain/availability/schemas.js';
import { pageQuery, wholeNumber } from '#domain/fields.js';
import { NOTHING } from '../../middleware/mountRoute.js';
import { editBlocks, listBlocks, removeBlock, saveBlock } from './availabilityService.js';
import { forSelfAndAdmins } from './forSelfAndAdmins.js';

const edit = (name, summary, body, plan) => ({
  method: 'post',
  path: `/availability/${name}`,
  summary,
  body,
  handle: (ctx, providerId, input) =>
    editBlocks(ctx, providerId, (blocks) => plan(blocks, input.body, ctx)),
});

export const routes = [
  {
    method: 'get',
    path: '/availability',
    summary:
      'Weekly blocks, then dated exceptions (with current=true, none that are past); `clashes` lists booked jobs in time off',
    query: pageQuery.extend({
      current: z.stringbool().optional(),
      limit: wholeNumber('Limit', 1, MAX_BLOCKS).default(MAX_BLOCKS),
    }),
    handle: (ctx, providerId, { query }) => listBlocks(ctx, providerId, query),
  },
  {
    method: 'post',
    path: '/availability',
    summary: 'Add a weekly block or a dated exception',
    status: 201,
    body: availabilityBlockSchema,
    handle: (ctx, providerId, { body }) => saveBlock(ctx, providerId, body),
  },
  {
    method: 'put',
    path: '/availability/:blockId',
    summary: 'Change a block',
    body: availabilityBlockSchema,
    handle: (ctx, providerId, { body, params }) => saveBlock(ctx, providerId, body, params.blockId),
  },
  {
    method: 'delete',
    path: '/availability/:blockId',
    summary: 'Remove a block',
    handle: (ctx, providerId, { params }) => removeBlock(ctx, providerId, params.blockId),
  },
  edit('weekly', 'Add the same hours to several weekdays', weeklyHoursSchema, (_blocks, body) =>
    weeklyHours(body),
  ),
  edit('copy-day', "Replace other weekdays' blocks with one weekday's", copyDaySchema, copyDay),
  edit('days-off', 'Take a range of days off', daysOffSchema, (_blocks, body) => daysOff(body)),
  edit('free-today', 'Be available from now to midnight', NOTHING, (blocks, _body, ctx) =>
    freeToday(blocks, ctx.now, ctx.agency.timeZone),
  ),
  edit('busy', 'Be unavailable for the next hours', busySchema, (_blocks, { hours }, ctx) =>
    busyFor(hours, ctx.now, ctx.agency.timeZone),
  ),
  edit('remove', 'Remove several blocks', removeBlocksSchema, (blocks, { ids }) => ({
    remove: blocks.filter(({ id }) => ids.includes(id)),
  })),
].flatMap(forSelfAndAdmins);
