import { defineProblems } from '../problems.js';

export const plannerProblem = defineProblems({
  plan_running: [409, 'A plan is already being made or sent. Wait for it, or cancel it.'],
  plan_too_large: [409, 'That is too much to plan at once. Plan one day at a time.'],
  plan_replaced: [409, 'This plan is no longer the current one. Look at the plan again.'],
  rescue_out_of_date: [
    409,
    'The schedule changed, so nothing was moved. Look at the new suggestion.',
  ],
});
