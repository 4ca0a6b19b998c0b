import { defineProblems } from '../problems.js';
import { MAX_BLOCKS } from './schemas.js';

export const availabilityProblem = defineProblems({
  too_many_blocks: [
    409,
    `A provider can have at most ${MAX_BLOCKS} weekly blocks and coming exceptions. Remove some first.`,
  ],
});
