import { defineProblems } from '../problems.js';
import { MAX_SITES } from './schemas.js';

export const clientProblem = defineProblems({
  client_name_taken: [409, 'Another client already has this name.'],
  too_many_sites: [409, `A client can have at most ${MAX_SITES} sites.`],
});
