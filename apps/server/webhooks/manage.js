// What an admin does to endpoints. Each operation is one audited transaction.
import { lockOrganisation } from '../db/lockOrganisation.js';
import { conflict, invalid } from '../http/ApiError.js';
import { createAddressGuard } from './addressGuard.js';
import {
  auditEndpoint,
  ENDPOINT_CHANGED,
  listEndpoints,
  openTarget,
  resumeEndpoint,
  reviseEndpoint,
  sealTarget,
  setEndpoint,
  timeOrNull,
} from './endpoints.js';
import { UNTRIED } from './health.js';
import { DAY } from './retryPolicy.js';
import { newSecret } from './signature.js';
import { backlogOf } from './statistics.js';

const MAX_ENDPOINTS = 50;
const ROTATION_OVERLAP = DAY;
const MAX_OLD_SECRETS = 5;
const RESERVED_HEADER =
  /^(webhook-.*|content-.*|host|connection|keep-alive|transfer-encoding|te|trailer|upgrade|expect|__proto__)$/;

function readUrl(ctx, text) {
  const url = URL.parse(text);
  if (!url) throw invalid('url must be a full address, such as https://siem.example.com/hook.');
  const refusal = createAddressGuard(ctx.settings.webhookAllow).refusalOfHost(url);
  if (refusal) throw invalid(refusal);
  if (url.username || url.password) {
    throw invalid('url must not hold a user name or password. Add an Authorization header.');
  }
  return url;
}

function readHeaders(headers) {
  const entries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  const reserved = entries.find(([name]) => RESERVED_HEADER.test(name));
  if (reserved) throw invalid(`The header ${reserved[0]} is set by the server.`);
  return Object.fromEntries(entries);
}

// A mistyped id would filter out every alert without a sign.
async function checkConnections(trx, orgId, ids) {
  if (ids.length === 0) return;
  const known = await trx
    .selectFrom('connections')
    .select('id')
    .where('orgId', '=', orgId)
    .execute();
  const unknown = ids.find((id) => !known.some((connection) => connection.id === id));
  if (unknown) throw invalid(`connectionIds names ${unknown}, which is not a connection.`);
}

const shownOf = ({ url, headers }) => ({
  host: new URL(url).host,
  headerNames: Object.keys(headers),
});

/** `input` has passed `endpointSchema`, defaults included. */
export function createEndpoint(ctx, actor, { url, headers, ...chosen }) {
  const { orgId } = actor;
  const secret = newSecret();
  const secrets = [{ secret, until: null }];
  const target = { url: readUrl(ctx, url).href, headers: readHeaders(headers), secrets };
  const shown = shownOf(target);
  const options = { label: shown.host, ...chosen, ...shown };

  return ctx.write(async (trx) => {
    await lockOrganisation(trx, ctx, orgId);
    if ((await listEndpoints(trx, orgId)).length >= MAX_ENDPOINTS) {
      throw conflict(`An organisation can have ${MAX_ENDPOINTS} webhooks. Delete one first.`);
    }
    await checkConnections(trx, orgId, options.connectionIds);
    const id = ctx.newId('whk');
    const now = ctx.clock.now();
    await trx
      .insertInto('webhookEndpoints')
      .values({
        id,
        orgId,
        state: 'enabled',
        target: sealTarget(ctx, id, target),
        options: JSON.stringify(options),
        health: JSON.stringify(UNTRIED),
        revision: 1,
        createdAt: now,
        resumedAt: now,
      })
      .execute();
    const record = { actor, action: 'webhook_create', detail: { host: shown.host } };
    await auditEndpoint(trx, ctx, { id, orgId, options }, record);
    ctx.bus.publish(ENDPOINT_CHANGED, id, trx);
    return { id, secret };
  });
}

export function updateEndpoint(ctx, actor, id, input) {
  const { url, headers, state, ...chosen } = input;
  return ctx.write(async (trx) => {
    const endpoint = await reviseEndpoint(trx, ctx, actor.orgId, id);
    const before = endpoint.options;
    const target = openTarget(ctx, endpoint);
    if (url) {
      const moved = readUrl(ctx, url);
      if (
        !headers &&
        before.headerNames.length > 0 &&
        moved.origin !== new URL(target.url).origin
      ) {
        throw invalid('Saved headers are not sent to a different host. Enter them again.');
      }
      target.url = moved.href;
    }
    if (headers) target.headers = readHeaders(headers);
    const added = chosen.connectionIds?.filter((one) => !before.connectionIds.includes(one));
    await checkConnections(trx, actor.orgId, added ?? []);

    const shown = shownOf(target);
    const label = before.label === before.host ? shown.host : before.label;
    const options = { ...before, label, ...chosen, ...shown };
    await setEndpoint(trx, id, {
      target: sealTarget(ctx, id, target),
      options: JSON.stringify(options),
      ...(state && { state, disabledReason: null }),
    });
    const resumed = state === 'enabled' && endpoint.state !== 'enabled';
    if (url || headers || resumed) {
      await resumeEndpoint(trx, ctx, endpoint, url ? UNTRIED : endpoint.health);
    }
    const detail = { changed: Object.keys(input), host: shown.host, state, ...chosen };
    await auditEndpoint(
      trx,
      ctx,
      { ...endpoint, options },
      { actor, action: 'webhook_update', detail },
    );
  });
}

export function rotateSecret(ctx, actor, id, { immediate }) {
  return ctx.write(async (trx) => {
    const endpoint = await reviseEndpoint(trx, ctx, actor.orgId, id);
    const target = openTarget(ctx, endpoint);
    const now = ctx.clock.now();
    const secret = newSecret();
    const until = immediate ? null : now + ROTATION_OVERLAP;
    // Rotating twice must not cut off a receiver that still has the secret from before both.
    const overlapping = target.secrets
      .map((older) => ({ secret: older.secret, until: older.until ?? until }))
      .filter((older) => !immediate && older.until > now);
    if (overlapping.length > MAX_OLD_SECRETS) {
      throw conflict('Too many old secrets are still in use. Rotate at once, or wait a day.');
    }
    const secrets = [{ secret, until: null }, ...overlapping];
    await setEndpoint(trx, id, {
      target: sealTarget(ctx, id, { ...target, secrets }),
      options: JSON.stringify({ ...endpoint.options, previousSecretExpiresAt: until }),
    });
    const record = { actor, action: 'webhook_rotate', detail: { immediate } };
    await auditEndpoint(trx, ctx, endpoint, record);
    return { secret, previousSecretExpiresAt: timeOrNull(until) };
  });
}

/** The secrets go now; the deliveries, which may be millions, go in the pruner's batches. */
export function deleteEndpoint(ctx, actor, id) {
  return ctx.write(async (trx) => {
    const endpoint = await reviseEndpoint(trx, ctx, actor.orgId, id);
    const { backlog: undelivered } = await backlogOf(trx, id);
    await setEndpoint(trx, id, { state: 'deleted', target: null });
    const detail = { host: endpoint.options.host, undelivered };
    await auditEndpoint(trx, ctx, endpoint, { actor, action: 'webhook_delete', detail });
  });
}
