import { once } from 'node:events';
import { STATUS_CODES } from 'node:http';
import { Refusal } from '../http/reply.js';
import { findRoute } from '../http/routing.js';
import { problem } from '../http/server.js';
import { falcon } from './falcon/api.js';
import { guardDuty } from './guardduty/api.js';
import { entra } from './microsoft/entra.js';
import { graph } from './microsoft/graph.js';
import { machines } from './microsoft/machines.js';
import { resourceManager } from './microsoft/resourceManager.js';

// An API is `{serves(host), sourceOf(request), routes, error(status, message), throttled(ms, now)}`,
// with `errorIn200()` where the vendor has its own form of that.
const APIS = [falcon, entra, graph, machines, resourceManager, guardDuty];
const REPLACES_REPLY = ['status', 'throttle', 'hang', 'drop', 'garbage', 'errorIn200'];
const DEFAULT_RETRY_AFTER_MS = 1000;
const GARBAGE = '<html><body><h1>Gateway maintenance</h1>';

/** Answers a request to a vendor host, through whatever faults are due. */
export function createDispatcher({ world, faults, log, closing }) {
  async function answerThroughFaults(api, request, handle) {
    for (const callback of faults.take(request, ['callback'], Infinity)) await callback.run();
    const delay = request.takeFault('delay');
    // A vendor does not notice a client giving up, so a delayed write still lands, late.
    if (delay && delay.when !== 'after') await world.clock.sleep(delay.ms, closing);
    if (closing.aborted) return null;

    const [fault] = faults.take(request, REPLACES_REPLY);
    const reply = !fault || fault.when === 'after' ? handle() : null;
    if (delay?.when === 'after') await world.clock.sleep(delay.ms, request.signal);
    return fault ? faultyReply(api, fault, request) : reply;
  }

  async function faultyReply(api, fault, { source, signal }) {
    switch (fault.type) {
      case 'status': {
        const reply = api.error(
          fault.status,
          fault.message ?? STATUS_CODES[fault.status] ?? 'Error',
        );
        const body = fault.body === undefined ? reply.body : asText(fault.body);
        return { ...reply, body, headers: { ...reply.headers, ...fault.headers } };
      }
      case 'throttle':
        return api.throttled(fault.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS, world.now(source));
      case 'garbage':
        return {
          status: 200,
          headers: { 'Content-Type': 'text/html' },
          body: asText(fault.body ?? GARBAGE),
        };
      case 'errorIn200':
        return api.errorIn200?.() ?? { ...api.error(500, 'The request failed.'), status: 200 };
      case 'hang':
        if (!signal.aborted) await once(signal, 'abort');
        return null;
      default:
        return null;
    }
  }

  return async function dispatch(incoming) {
    const api = APIS.find(({ serves }) => serves(incoming.host));
    if (!api) {
      const message = `"${incoming.host}" is not a vendor host. Paths start with one, or /_control.`;
      return problem(404, 'unknown_host', message);
    }
    const { route, params } = findRoute(api.routes, incoming);
    const source = api.sourceOf(incoming);
    const request = {
      ...incoming,
      source,
      params,
      route: route?.name ?? 'unknown',
      settings: world.settings.of(source),
      takeFault: (type) => faults.take(request, [type])[0],
    };
    const entry = log.add(request);

    const reply = await answerThroughFaults(api, request, () => {
      try {
        return route ? route.handle(request, world) : api.error(404, 'No such operation.');
      } catch (error) {
        if (error instanceof Refusal) return error.reply;
        throw error;
      }
    });
    if (!reply) return null;
    entry.status = reply.status;
    return {
      ...reply,
      headers: { Date: new Date(world.now(source)).toUTCString(), ...reply.headers },
    };
  };
}

const asText = (body) => (typeof body === 'string' ? body : JSON.stringify(body));
