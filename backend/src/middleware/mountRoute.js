// The one way in for a request. A route declares:
//   method, path, summary
//   access        PUBLIC, SIGNED_IN or a list of roles; there is no default
//   query, body   zod schemas, which also make the OpenAPI document
//   upload        {maxMb}, for a multipart field named "file"
//   prepare       (ctx, input), for slow work before the transaction; gives `input.prepared`
//   handle        (ctx, input), which returns the reply; in a transaction unless the method is GET
//   holds         (input), which gives the `{table, id}` to lock in place of the whole agency
//   transaction   false, where the handler opens its own through `input.runtime`;
//                 `input.once(ctx, work)` then honours an Idempotency-Key
//   status        the reply's, when it is not 200
import { z } from 'zod';
import { parseFields, recordId } from '#domain/fields.js';
import { problem } from '#domain/problems.js';
import { SIGNED_IN } from './authenticate.js';
import { onlyOnce } from './idempotency.js';
import { bodyReader } from './readBody.js';
import { admit } from './requestRate.js';

export const NOTHING = z.object({});

/** A reply that is a file. `send` writes it to the Express response. */
export class RawReply {
  constructor(send) {
    this.send = send;
  }
}

const pathPart = recordId();

const checkDeclaration = ({ method, path, summary, access, body, upload }) => {
  const takesBody = !['get', 'delete'].includes(method);
  if (!summary || !access || (takesBody && !body && !upload)) {
    throw new Error(`Route ${method} ${path} must declare its summary, access and schema`);
  }
};

export const mountRoute = (router, runtime, route) => {
  checkDeclaration(route);
  const readBody = bodyReader(route);

  router[route.method](route.path, async (request, response) => {
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    const caller = await admit(runtime, route.access, token, request.ip);
    if (!Object.values(request.params).every((part) => pathPart.safeParse(part).success))
      throw problem('not_found');
    if (route.body || route.upload) await readBody(request, response);

    const input = {
      params: request.params,
      query: route.query && parseFields(route.query, request.query),
      body: route.body && parseFields(route.body, request.body ?? {}),
      file: request.file,
      ip: request.ip,
      runtime,
      once: (ctx, work) => onlyOnce(ctx, request, input, work),
    };
    input.prepared = await route.prepare?.(runtime.read(caller), input);

    const reply = await (route.method === 'get' || route.transaction === false
      ? route.handle(runtime.read(caller), input)
      : runtime.write(
          route.access === SIGNED_IN ? { session: caller.session } : caller,
          (ctx) => input.once(ctx, () => route.handle(ctx, input)),
          route.holds?.(input),
        ));

    response.status(route.status ?? 200).set('Cache-Control', 'no-store');
    if (reply instanceof RawReply) await reply.send(response);
    else response.json(reply ?? {});
  });
};
