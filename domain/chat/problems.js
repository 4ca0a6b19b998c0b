import { defineProblems } from '../problems.js';

export const chatProblem = defineProblems({
  thread_closed: [409, 'This provider is deactivated, so they cannot read new messages.'],
});
