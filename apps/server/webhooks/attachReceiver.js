import { endpointSchema } from '#core/webhooks/endpointSchema.js';
import { ENDPOINT_CHANGED, listEndpoints, loadEndpoint, openTarget } from './endpoints.js';
import { createEndpoint, updateEndpoint } from './manage.js';

const LABEL = 'Test receiver';

const DEFAULTS = Object.fromEntries(
  Object.entries(endpointSchema.properties).map(([name, rules]) => [name, rules.default]),
);

/**
 * Points the organisation's "Test receiver" endpoint at `receiver`, adding it if `create`, and
 * keeps the receiver supplied with the endpoint's secrets.
 */
export async function attachReceiver(ctx, orgId, receiver, { create }) {
  const actor = { id: null, name: 'System', orgId };
  const { url } = receiver;
  const known = (await listEndpoints(ctx.db, orgId)).find(({ options }) => options.label === LABEL);
  if (!known && !create) return;
  const { id } = known ?? (await createEndpoint(ctx, actor, { ...DEFAULTS, label: LABEL, url }));

  async function shareSecret() {
    const endpoint = await loadEndpoint(ctx.db, id);
    if (endpoint) receiver.trust(openTarget(ctx, endpoint).secrets[0].secret);
  }
  await shareSecret();
  ctx.bus.subscribe(ENDPOINT_CHANGED, (changed) => changed === id && shareSecret());
  if (known) await updateEndpoint(ctx, actor, id, { url, headers: openTarget(ctx, known).headers });
}
