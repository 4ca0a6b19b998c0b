// The one shape of a refusal. Each feature lists its own causes in its problems.js.

export class Problem extends Error {
  constructor({ code, status, message, fields, detail }) {
    super(message);
    Object.assign(this, { code, status, fields, detail });
  }

  toJSON() {
    const { code, message, fields, detail } = this;
    return { code, message, fields, detail };
  }
}

/** Turns a table of `code: [status, message]` into a function that makes those problems. */
export const defineProblems = (causes) => {
  const make = (code, specifics) => {
    const [status, message] = causes[code];
    return new Problem({ code, status, message, ...specifics });
  };
  return Object.assign(make, { causes });
};

export const problem = defineProblems({
  invalid_input: [400, 'Some fields need another look.'],
  unreadable_request: [400, 'The request could not be read.'],
  unauthenticated: [401, 'Sign in to continue.'],
  wrong_role: [403, 'Your role does not allow this.'],
  not_found: [404, 'That record was not found.'],
  idempotency_key_reused: [409, 'That Idempotency-Key was used for a different request.'],
  too_large: [413, 'That is too large.'],
  too_many_requests: [429, 'Too many tries. Wait a while, then try again.'],
  internal_error: [500, 'Something went wrong on the server. Nothing was saved.'],
  database_unavailable: [503, 'The server cannot reach its database. Try again in a moment.'],
  storage_full: [507, "The server's storage is full, so nothing was saved. Tell whoever runs it."],
});

export const fieldProblem = (fields) => {
  const messages = Object.values(fields);
  return problem('invalid_input', {
    fields,
    ...(messages.length === 1 && { message: messages[0] }),
  });
};

export const found = (record) => {
  if (!record) throw problem('not_found');
  return record;
};
