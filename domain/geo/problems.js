import { defineProblems } from '../problems.js';

export const routeProblem = defineProblems({
  not_on_site: [409, 'This job is remote, so there is nowhere to travel to.'],
});
