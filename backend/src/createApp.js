import cors from 'cors';
import express from 'express';
import { pinoHttp } from 'pino-http';
import { problem } from '#domain/problems.js';
import { mountRoute } from './middleware/mountRoute.js';
import { replyWithProblem } from './middleware/problems.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { webApp } from './middleware/webApp.js';

// Logs the route's pattern, never the address itself, which can hold a code or a name.
const requestLog = (logger) =>
  pinoHttp({
    logger,
    serializers: {
      req: ({ method }) => ({ method }),
      res: ({ statusCode, raw }) => ({ statusCode, route: raw.req.route?.path }),
    },
  });

const firstPartOf = (path) => path.split('/', 2)[1];

// Express tries routes one by one, so each request is shown only those that start as it does.
const apiRoutes = (runtime) => {
  const routers = new Map();
  for (const route of runtime.features.flatMap(({ routes = [] }) => routes)) {
    const part = firstPartOf(route.path);
    if (!routers.has(part)) routers.set(part, express.Router());
    mountRoute(routers.get(part), runtime, route);
  }
  return (request, response, next) => {
    const router = routers.get(firstPartOf(request.path));
    return router ? router(request, response, next) : next();
  };
};

export const createApp = (runtime) => {
  const app = express();
  app.set('trust proxy', runtime.settings.trustProxy);
  app.set('etag', false);
  if (runtime.logger.isLevelEnabled('info')) app.use(requestLog(runtime.logger));
  app.use(securityHeaders(runtime.settings));
  // Callers prove themselves with a bearer token, never a cookie, so any origin may ask.
  app.use(cors({ maxAge: 7200, exposedHeaders: ['Content-Disposition', 'Retry-After'] }));

  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', webApp());
  app.use(apiRoutes(runtime));

  app.use((_request, _response, next) =>
    next(problem('not_found', { message: 'There is no such call.' })),
  );
  app.use(replyWithProblem(runtime.logger));
  return app;
};
