import swagger from '@fastify/swagger';
import { VERSION } from '../version.js';

const errorSchema = {
  description: 'A refusal or a failure',
  type: 'object',
  properties: {
    error: {
      type: 'object',
      properties: { code: { type: 'string' }, message: { type: 'string' } },
      required: ['code', 'message'],
    },
  },
};

// `config.replies` documents a reply without making Fastify serialise it through the schema.
function describeRoute({ schema = {}, url, route }) {
  const { access, replies } = route.config;
  const response = schema.response ?? replies ?? { 200: { description: 'Done' } };
  return {
    url,
    schema: {
      tags: [url.split(/[/.]/).find(Boolean) ?? 'server'],
      ...schema,
      security: access === 'public' ? [] : [{ bearer: [] }],
      'x-least-role': access,
      response: { ...response, default: errorSchema },
    },
  };
}

export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Security Operations Alerts', version: VERSION },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer', description: 'A session token or an API key' },
        },
      },
    },
    transform: describeRoute,
  });
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This description' } },
    async () => app.swagger(),
  );
}
