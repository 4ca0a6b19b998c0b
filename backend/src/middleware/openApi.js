// The OpenAPI document, made from the routes' own declarations.
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { PUBLIC } from './authenticate.js';

const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  detail: z.string().optional(),
});

const UPLOAD = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

const jsonSchemaOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const parametersOf = ({ path, query }) => {
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
      explode: false,
    })),
  ];
};

const contentOf = ({ upload, body }) => {
  if (upload) return { 'multipart/form-data': { schema: UPLOAD } };
  return body && { 'application/json': { schema: jsonSchemaOf(body) } };
};

export const openApiDocument = (features, version) => {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('schemas', 'Problem', jsonSchemaOf(problemSchema));
  for (const { name, routes = [] } of features) {
    for (const route of routes) {
      const content = contentOf(route);
      registry.registerPath({
        method: route.method,
        path: route.path.replace(/:(\w+)/g, '{$1}'),
        summary: route.summary,
        description: `Access: ${[route.access].flat().join(', ')}.`,
        tags: [name],
        security: route.access === PUBLIC ? [] : [{ session: [] }],
        parameters: parametersOf(route),
        ...(content && { requestBody: { content } }),
        responses: {
          [route.status ?? 200]: {
            description: 'The record, or a page of records as {items, nextCursor}',
          },
          default: {
            description: 'A refusal',
            content: { 'application/json': { schema: { $ref: '#/components/schemas/Problem' } } },
          },
        },
      });
    }
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Interpreter Scheduling', version },
  });
};
