import { Readable } from 'node:stream';
import { idSchema, object, pageOf, pageQuery } from '../http/schemas.js';
import { exportAudit } from './csv.js';
import { listAudit } from './listAudit.js';
import { recordSchema, RESULTS } from './schema.js';

const text = (description) => ({ type: 'string', minLength: 1, maxLength: 1000, description });
const time = (description) => ({
  ...text(`${description}: a date in UTC, or a time with its zone`),
  anyOf: [{ format: 'date-time' }, { format: 'date' }],
});

const filters = {
  action: { ...text('A comma-separated list of actions'), pattern: '^\\w+(,\\w+){0,49}$' },
  result: { enum: RESULTS },
  actor: text("The actor's name, exactly"),
  targetId: idSchema,
  from: time('At or after'),
  to: time('Before'),
};

export const auditFeature = {
  routes(app, { db }) {
    app.get(
      '/audit',
      {
        config: { access: 'admin', replies: { 200: pageOf(recordSchema) } },
        schema: {
          summary: 'List the audit trail, newest first',
          querystring: object({ ...pageQuery, ...filters }),
        },
      },
      ({ actor, query }) => listAudit(db, actor.orgId, query),
    );

    app.get(
      '/audit.csv',
      {
        config: { access: 'admin' },
        schema: { summary: 'Export the audit trail', querystring: object(filters) },
      },
      async ({ actor, query }, reply) => {
        const chunks = await exportAudit(db, actor.orgId, query);
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', 'attachment; filename="audit.csv"')
          .send(Readable.from(chunks, { objectMode: false }));
      },
    );
  },
};
