import { isIdList } from '../../http/body.js';
import { matches } from '../../state/filter.js';
import { bodyOf, envelope, refusal } from './envelope.js';
import { parseFql } from './fql.js';

const MAX_IN_QUERY = 100;
const MAX_IN_BODY = 5000;
const FIELD_TYPES = { hostname: 'text', device_id: 'text', status: 'text', platform_name: 'text' };
const ACTIONS = new Map([
  ['contain', { pending: 'containment_pending', done: 'contained' }],
  ['lift_containment', { pending: 'lift_containment_pending', done: 'normal' }],
]);

function checkIds(ids, most) {
  if (!isIdList(ids) || ids.length > most) throw refusal(400, `ids must hold 1 to ${most} ids`);
  return [...new Set(ids)];
}

/** Answers for each id with `{resource}` or `{error}`. With no resource at all, the error sets the status. */
function answerEach(ids, world, successStatus, answer) {
  const answers = ids.map((id) => {
    const device = world.falconContainment.device(id);
    return device
      ? answer(device)
      : { error: { code: 404, message: `Device ${id} not found`, id } };
  });
  const resources = answers.flatMap(({ resource }) => resource ?? []);
  const errors = answers.flatMap(({ error }) => error ?? []);
  return envelope(resources.length > 0 ? successStatus : errors[0].code, { resources, errors });
}

export function getDevices(request, world) {
  const ids =
    request.method === 'GET'
      ? checkIds(request.query.getAll('ids'), MAX_IN_QUERY)
      : checkIds(bodyOf(request).ids, MAX_IN_BODY);
  return answerEach(ids, world, 200, (resource) => ({ resource }));
}

export function getOnlineState(request, world) {
  const ids = checkIds(request.query.getAll('ids'), MAX_IN_QUERY);
  return answerEach(ids, world, 200, ({ device_id: id }) => ({
    resource: { id, state: world.hosts.E1.get(id).online ? 'online' : 'offline' },
  }));
}

export function queryDeviceIds(request, world) {
  const filter = parseFql(request.query.get('filter'), FIELD_TYPES);
  const resources = world.hosts.E1.values()
    .map(({ record }) => world.falconContainment.device(record.device_id))
    .filter((device) => matches(filter, device))
    .map((device) => device.device_id);
  return envelope(200, { resources, errors: [] });
}

export function actOnDevices(request, world) {
  const name = request.query.get('action_name');
  const ids = checkIds(bodyOf(request).ids, MAX_IN_QUERY);
  const action = ACTIONS.get(name);
  if (!action) throw refusal(400, 'action_name must be contain or lift_containment');

  return answerEach(ids, world, 202, ({ device_id: id, status = 'normal' }) => {
    if (status === action.pending || status === action.done) {
      return { error: { code: 409, message: `Device ${id} is already ${status}`, id } };
    }
    if (!request.takeFault('noop')) world.falconContainment.setStatus(id, action.pending);
    return { resource: { id, path: `/devices/entities/devices/v1?ids=${id}` } };
  });
}
