import { assembleHost, openRecord } from '../records/assemble.js';
import { fullDnsName, instanceId, instanceIn } from '../records/machines.js';
import { wordKey } from '../records/text.js';

const CONTAINMENT = new Map([
  ['normal', 'normal'],
  ['containmentpending', 'containing'],
  ['contained', 'contained'],
  ['liftcontainmentpending', 'releasing'],
]);

// A Mac's version reads "Sequoia (15)", which needs the platform to make sense.
function osOf(device) {
  const version = device.text('os_version');
  const platform = device.text('platform_name');
  if (platform === 'Mac' && version && !/mac/i.test(version)) return `macOS ${version}`;
  return version ?? platform;
}

export function normaliseHost(record) {
  const { fields: device, nativeId } = openRecord(record, 'device_id');
  const status = device.text('status');
  const containment = CONTAINMENT.get(wordKey(status));
  return assembleHost('E1', nativeId, {
    hostname: device.text('hostname'),
    os: osOf(device),
    role: device.text('product_type_desc'),
    containment: containment ?? 'normal',
    containmentNote: containment
      ? null
      : `Falcon gives this host’s containment state as “${status ?? 'unknown'}”.`,
    lastSeenAt: device.time('last_seen'),
  });
}

/** The machines that an alert is about. A name is paired with an id only where that is certain. */
export function machinesOf(alert) {
  const device = alert.block('device');
  const sensor = (id) => (id && !/^0+$/.test(id) ? id : null);
  const mentions = [
    {
      nativeId: sensor(device.text('device_id')) ?? sensor(alert.text('agent_id')),
      hostname: device.text('hostname') ?? alert.text('host_name', 'hostname'),
      os: osOf(device),
    },
    {
      nativeId: sensor(alert.text('source_endpoint_sensor_id')),
      hostname: alert.text('source_endpoint_host_name'),
    },
    ...alert.blocks('threatgraph_indicators').map((indicator) => ({
      nativeId: sensor(indicator.text('host_id')),
      hostname: indicator.text('hostname'),
    })),
    ...alert.texts('host_names').map((hostname) => ({ nativeId: null, hostname })),
  ];
  const hosts = mentions.filter((mention) => mention.nativeId);
  const looseNames = new Set(
    mentions.filter((mention) => !mention.nativeId && mention.hostname).map((m) => m.hostname),
  );
  const [looseName] = looseNames;
  if (looseNames.size === 1 && new Set(hosts.map((host) => host.nativeId)).size === 1) {
    hosts.push({ nativeId: hosts[0].nativeId, hostname: looseName });
  }
  const domain = device.text('machine_domain') ?? device.block('hostinfo').text('domain');
  return {
    hosts,
    hostName: looseName,
    cloudInstanceIds: [
      instanceId(device.text('instance_id')),
      instanceIn(alert.text('resource_id')),
    ],
    dnsNames: mentions.map(({ hostname }, index) => fullDnsName(hostname, index === 0 && domain)),
  };
}
