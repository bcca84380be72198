import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorSchema } from '@quoin/contract/common';
import { z } from 'zod';
import type { Route } from './route';

const WHO: Record<Route['access']['needs'], string> = {
  nothing: 'Needs no token.',
  account: 'For anyone who is signed in.',
  administrator: 'For administrators.',
  viewer: 'For every member of the project.',
  editor: 'For the project’s editors and approvers.',
  approver: 'For the project’s approvers.',
};

const fileSchema = z.string().meta({ format: 'binary' });

const writeHeaders = z.object({
  'Idempotency-Key': z
    .string()
    .optional()
    .describe('Sent again, it gets the first success’s reply, and nothing happens twice.'),
});

function requestContent({ body, upload }: Route) {
  if (!upload) return body && { 'application/json': { schema: body } };
  const file = z.object({ file: fileSchema });
  return { 'multipart/form-data': { schema: body ? z.intersection(body, file) : file } };
}

function replyContent({ reply }: Route) {
  if (typeof reply === 'string') return { [reply]: { schema: fileSchema } };
  return reply && { 'application/json': { schema: reply } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, access, status } = route;
  const hasToken = access.needs !== 'nothing';
  const content = requestContent(route);
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: WHO[access.needs],
    security: hasToken ? [{ bearer: [] }] : [],
    request: {
      params: route.params as z.ZodObject | undefined,
      query: route.query as z.ZodObject | undefined,
      headers: hasToken && method !== 'get' ? writeHeaders : undefined,
      body: content && { content, required: true },
    },
    responses: {
      [status]: { description: 'Success', content: replyContent(route) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** The OpenAPI description, made from the same declarations that check each request. */
export function describeApi(routes: Route[], publicUrl: string) {
  const error = {
    description: 'A refusal or a fault, with a message that is fit to show a person',
    content: { 'application/json': { schema: z.toJSONSchema(errorSchema) as object } },
  };
  return new OpenApiGeneratorV31([
    { type: 'component', componentType: 'responses', name: 'Error', component: error },
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Quoin', version: '1' },
    servers: [{ url: publicUrl }],
  });
}
