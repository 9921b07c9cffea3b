import { CREDENTIALS } from '../credentials.js';
import { json } from '../http/reply.js';
import { findRoute } from '../http/routing.js';
import { problem } from '../http/server.js';
import { ControlError } from './checks.js';

function parse(body) {
  try {
    return JSON.parse(body.toString());
  } catch (error) {
    throw new ControlError(`The body is not JSON: ${error.message}`);
  }
}

function found(value) {
  if (!value) throw new ControlError('There is no such record.', 404);
  return value;
}

/** Answers `/_control/*` by calling the same methods that in-process callers use. */
export function createControlRoutes(control) {
  const handlers = {
    'GET /credentials': () => CREDENTIALS,
    'POST /alerts/:source': ({ body }, source) => ({
      stored: control.putAlerts(source, parse(body)),
    }),
    'GET /alerts/:source': (_, source) => control.listAlerts(source),
    'GET /alerts/:source/:id': (_, source, id) => found(control.getAlert(source, id)),
    'PATCH /alerts/:source/:id': ({ body }, source, id) =>
      control.changeAlert(source, id, parse(body)),
    'DELETE /alerts/:source/:id': (_, source, id) => ({
      removed: found(control.removeAlert(source, id)),
    }),
    'POST /hosts/:source': ({ body }, source) => ({
      stored: control.putHosts(source, parse(body)),
    }),
    'GET /hosts/:source': (_, source) => control.listHosts(source),
    'GET /hosts/:source/:id': (_, source, id) => found(control.getHost(source, id)),
    'DELETE /hosts/:source/:id': (_, source, id) => ({
      removed: found(control.removeHost(source, id)),
    }),
    'PUT /hosts/:source/:id/online': ({ body }, source, id) =>
      control.setHostOnline(source, id, parse(body)),
    'PUT /hosts/:source/:id/contained': ({ body }, source, id) =>
      control.setHostContained(source, id, parse(body)),
    'POST /machine-actions': ({ body }) => ({ stored: control.putMachineActions(parse(body)) }),
    'GET /machine-actions': ({ query }) => control.listMachineActions(query.get('hostId')),
    'GET /settings/:source': (_, source) => control.configure(source),
    'PATCH /settings/:source': ({ body }, source) => control.configure(source, parse(body)),
    'DELETE /tokens': ({ query }) => control.expireTokens(query.get('source')),
    'POST /faults': ({ body }) => ({ id: control.addFault(parse(body)) }),
    'DELETE /faults': () => control.clearFaults(),
    'DELETE /faults/:id': (_, id) => control.clearFaults(Number(id)),
    'GET /requests': ({ query }) => control.requests(Object.fromEntries(query)),
    'DELETE /requests': () => control.clearRequests(),
  };
  const routes = Object.entries(handlers).map(([line, handle]) => {
    const [method, path] = line.split(' ');
    return { method, path: new RegExp(`^${path.replace(/:\w+/g, '([^/]+)')}$`), handle };
  });

  return (request) => {
    const { route, params } = findRoute(routes, request);
    if (!route) {
      return problem(404, 'not_found', `There is no ${request.method} /_control${request.path}.`);
    }
    try {
      return json(200, route.handle(request, ...params) ?? {});
    } catch (error) {
      if (!(error instanceof ControlError)) throw error;
      return problem(
        error.status,
        error.status === 404 ? 'not_found' : 'bad_request',
        error.message,
      );
    }
  };
}
