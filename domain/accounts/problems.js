import { defineProblems } from '../problems.js';

export const accountProblem = defineProblems({
  invite_not_valid: [400, 'Invite not valid'],
  code_not_valid: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  account_deactivated: [403, 'This account has been deactivated. Contact your agency.'],
  no_agency: [403, 'Create or join an agency first.'],
  last_admin: [409, 'An agency needs at least one active admin.'],
  mail_unavailable: [503, 'The e-mail could not be sent. Try again in a few minutes.'],
});
