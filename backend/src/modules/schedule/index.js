import { boardQuery, calendarQuery, unfilledQuery } from '#domain/schedule/schemas.js';
import { ADMINS } from '../../middleware/authenticate.js';
import { forSelfAndAdmins } from '../availability/forSelfAndAdmins.js';
import { countStandings, listBoardRows, listFilterChoices, listUnfilled } from './boardService.js';
import { showCalendar } from './calendarService.js';
import { announceBusyTime } from './otherAgencies.js';

export const routes = [
  {
    method: 'get',
    path: '/schedule',
    summary:
      "A row per provider with availability and jobs. With assignmentId, each row's fit for that job",
    access: ADMINS,
    query: boardQuery,
    handle: (ctx, { query }) => listBoardRows(ctx, query),
  },
  {
    method: 'get',
    path: '/schedule/unfilled',
    summary: 'The open and offered jobs of those days',
    access: ADMINS,
    query: unfilledQuery,
    handle: (ctx, { query }) => listUnfilled(ctx, query),
  },
  {
    method: 'get',
    path: '/schedule/now',
    summary: 'How many providers are working, and how many are free, this minute',
    access: ADMINS,
    handle: countStandings,
  },
  {
    method: 'get',
    path: '/schedule/filters',
    summary: 'The languages and credentials that the board can be filtered by',
    access: ADMINS,
    handle: listFilterChoices,
  },
  ...forSelfAndAdmins({
    method: 'get',
    path: '/calendar',
    summary: 'Jobs, pending offers and availability over a run of days',
    query: calendarQuery,
    handle: (ctx, providerId, { query }) => showCalendar(ctx, providerId, query),
  }),
];

export const listeners = { 'assignment.changed': announceBusyTime };
