import { defineProblems } from '../problems.js';

export const credentialProblem = defineProblems({
  stale_credential: [409, 'This credential has changed since you opened it. Look at it again.'],
  too_many_credentials: [409, 'Your list is full. Delete a credential that you no longer need.'],
  too_many_credential_types: [409, 'The catalogue is full. Remove a type that you no longer need.'],
  credential_type_in_use: [409, 'Providers hold this type, so it cannot be removed.'],
  report_too_long: [409, 'That period has too many jobs for one report. Choose a shorter one.'],
});
