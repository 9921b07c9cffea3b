import { SOURCE_CODES } from '#core/alerts/ids.js';
import { SHAPES } from '../state/shapes.js';
import {
  checkChange,
  checkFault,
  checkRecords,
  checkSettings,
  checkSource,
  ControlError,
} from './checks.js';
import { CONSOLE_CHANGES } from './consoleChanges.js';

const CONSOLE_USER = 'console.user@example.com';

/** The test's side of the simulator. Every method is synchronous and returns copies. */
export function createControl({ world, faults, log }) {
  function tableOf(source) {
    checkSource(source);
    return world.alerts[source];
  }

  function hostsOf(source) {
    checkSource(source, Object.keys(world.hosts));
    return world.hosts[source];
  }

  function checkAlerts(source, records) {
    checkSource(source);
    checkRecords(records, SHAPES[source].idField, SHAPES[source].idOf);
  }

  function putAlerts(source, records) {
    checkAlerts(source, records);
    for (const record of records) {
      for (const host of SHAPES[source].hostsOf(record)) world.hosts[source].addIfUnknown(host);
    }
    world.alerts[source].put(records);
    return records.length;
  }

  function changeAlert(source, id, change) {
    const alert = tableOf(source).latest(id);
    checkChange(change);
    const changes = CONSOLE_CHANGES[source];
    if (!Object.hasOwn(changes, change.action)) {
      throw new ControlError(
        `The action for ${source} must be one of ${Object.keys(changes).join(', ')}.`,
      );
    }
    if (!alert) throw new ControlError(`${source} has no alert "${id}".`, 404);
    const context = { author: CONSOLE_USER, ...change, now: world.now(source) };
    const changed = changes[change.action](alert, context);
    putAlerts(source, [changed]);
    return changed;
  }

  function putHosts(source, records) {
    const hosts = hostsOf(source);
    checkRecords(records, SHAPES[source].hostIdField);
    records.forEach(hosts.put);
    return records.length;
  }

  function getHost(source, id) {
    const host = hostsOf(source).get(id);
    if (!host) return null;
    return structuredClone(source === 'E1' ? world.falconContainment.device(id) : host.record);
  }

  /** Checks the arguments, and completes whatever fell due while the host was as it is now. */
  function prepareHost(source, id, name, flag) {
    if (typeof flag !== 'boolean') throw new ControlError(`"${name}" must be true or false.`);
    if (!getHost(source, id)) throw new ControlError(`${source} has no host "${id}".`, 404);
    if (source === 'E2') world.machineActions.list(id);
  }

  function setHostOnline(source, id, online) {
    prepareHost(source, id, 'online', online);
    const dueAt = world.clock.now() + world.settings.of(source).containmentDelayMs;
    if (world.hosts[source].get(id).online !== online)
      world.hosts[source].change(id, { online, dueAt });
  }

  function setHostContained(source, id, contained) {
    prepareHost(source, id, 'contained', contained);
    if (source === 'E1')
      return world.falconContainment.setStatus(id, contained ? 'contained' : 'normal');
    world.machineActions.put(
      world.machineActions.draft(id, {
        type: contained ? 'Isolate' : 'Unisolate',
        status: 'Succeeded',
        requestor: CONSOLE_USER,
        requestorComment: 'Done in the portal',
        requestSource: 'Portal',
      }),
    );
  }

  function putMachineActions(records) {
    checkRecords(records, 'id');
    records.forEach(world.machineActions.put);
    return records.length;
  }

  function configure(source, values = {}) {
    checkSettings(source, values);
    world.settings.change(source, values);
    return structuredClone(world.settings.of(source));
  }

  function expireTokens(source) {
    if (source != null) checkSource(source);
    (source == null ? SOURCE_CODES : [source]).forEach(world.tokens.expire);
  }

  function addFault(given) {
    const fault = given?.times === Infinity ? { ...given, times: 'always' } : given;
    checkFault(fault);
    if (fault.type !== 'callback' || typeof fault.run === 'function') return faults.add(fault);
    if (!fault.records)
      throw new ControlError('A callback fault needs a "run" function or "records".');
    checkAlerts(fault.source, fault.records);
    return faults.add({ ...fault, run: () => putAlerts(fault.source, fault.records) });
  }

  return {
    putAlerts,
    getAlert: (source, id) => tableOf(source).latest(id),
    listAlerts: (source) => tableOf(source).ids().map(world.alerts[source].latest),
    removeAlert: (source, id) => tableOf(source).remove(id),
    changeAlert,
    putHosts,
    getHost,
    listHosts: (source) =>
      hostsOf(source)
        .values()
        .map(({ record }) => getHost(source, record[SHAPES[source].hostIdField])),
    removeHost: (source, id) => hostsOf(source).remove(id),
    setHostOnline,
    setHostContained,
    putMachineActions,
    listMachineActions: (hostId) => structuredClone(world.machineActions.list(hostId)),
    configure,
    expireTokens,
    addFault,
    clearFaults: faults.clear,
    requests: log.list,
    clearRequests: log.clear,
  };
}
