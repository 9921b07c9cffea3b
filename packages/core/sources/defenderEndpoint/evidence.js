import { longestLine } from '../records/ancestry.js';
import { Indicators } from '../records/indicators.js';
import { fullDnsName, instanceId, instanceIn, resourceKey } from '../records/machines.js';
import { accountName, filePath, joinPresent, lastSegment } from '../records/text.js';

/** The alert's evidence: `all` of it, and `of(kind)` for kinds such as `device` or `process`. */
export function sortEvidence(alert) {
  const all = alert.blocks('evidence');
  const byKind = new Map();
  for (const item of all) {
    const kind = kindOf(item);
    if (!byKind.has(kind)) byKind.set(kind, []);
    byKind.get(kind).push(item);
  }
  return { all, of: (kind) => byKind.get(kind) ?? [] };
}

// Some export tools drop `@odata.type`; an item is then known by a field only its kind has.
const TELLING_FIELDS = [
  ['deviceDnsName', 'device'],
  ['processCommandLine', 'process'],
  ['fileDetails', 'file'],
  ['userAccount', 'user'],
  ['ipAddress', 'ip'],
  ['url', 'url'],
];

function kindOf(item) {
  const type = item.text('@odata.type')?.toLowerCase();
  if (type) return type.slice(type.lastIndexOf('.') + 1).replace(/evidence$/, '');
  return TELLING_FIELDS.find(([field]) => item.value(field) != null)?.[1];
}

/** For a device in an alert and for a machine record alike. */
export function osOf(device) {
  const known = (key) => (/^(other|unknown)$/i.test(device.text(key)) ? null : device.text(key));
  const platform = known('osPlatform')
    ?.replace(/^WindowsServer/, 'Windows Server')
    .replace(/([a-z])(\d)/, '$1 $2');
  return platform ? joinPresent(' ', platform, known('version')) : null;
}

const isPrimary = (device) =>
  device.texts('detailedRoles').some((role) => role.toLowerCase() === 'primarydevice');

/** The primary device first. */
export function devicesOf(evidence) {
  const devices = evidence.of('device');
  return [...devices.filter(isPrimary), ...devices.filter((device) => !isPrimary(device))];
}

export function machinesOf(devices, evidence) {
  const described = devices.map((device) => ({
    nativeId: device.text('mdeDeviceId'),
    hostname: device.text('deviceDnsName', 'hostName'),
    os: osOf(device),
  }));
  // With no device item at all, a process or a file still says which machine it was on.
  const hosts =
    devices.length > 0
      ? described
      : evidence.all.map((item) => ({ nativeId: item.text('mdeDeviceId') }));
  return {
    hosts,
    hostName: described.find((device) => device.hostname)?.hostname,
    cloudInstanceIds: [
      ...devices.map((device) => instanceIn(device.block('vmMetadata').text('resourceId'))),
      ...devices.map((device) => instanceId(device.block('vmMetadata').text('vmId'))),
      ...evidence.of('azureresource').map((item) => instanceIn(item.text('resourceId'))),
      ...evidence.of('amazonresource').map((item) => instanceIn(item.text('amazonResourceId'))),
    ],
    dnsNames: devices.map((device, index) =>
      fullDnsName(described[index].hostname, device.text('dnsDomain')),
    ),
  };
}

// Kind of evidence, the field that identifies it, and what to call it.
const RESOURCES = [
  ['azureresource', 'resourceId', 'Azure resource'],
  ['amazonresource', 'amazonResourceId', 'AWS resource'],
  ['googlecloudresource', 'fullResourceName', 'Google Cloud resource'],
  ['mailbox', 'primaryAddress', 'Mailbox'],
  ['cloudapplication', 'displayName', 'Cloud app'],
];

export function resourceOf(devices, evidence) {
  const machine = devices[0]?.block('vmMetadata').text('resourceId');
  if (machine) return resource(machine, null, 'Virtual machine');
  for (const [kind, idField, type] of RESOURCES) {
    const item = evidence.of(kind).find((candidate) => candidate.text(idField));
    if (item) {
      return resource(
        item.text(idField),
        item.text('resourceName'),
        item.text('resourceType') ?? type,
      );
    }
  }
  return {};
}

const resource = (id, name, resourceType) => ({
  resourceId: resourceKey(id),
  resourceName: name ?? lastSegment(id) ?? id,
  resourceType,
});

const nameOf = (account) =>
  accountName(account.text('domainName'), account.text('accountName')) ??
  account.text('userPrincipalName', 'displayName');

/** Not the device's logged-on users: being there is not being involved. */
export function userOf(evidence) {
  for (const item of [...evidence.of('user'), ...evidence.all]) {
    const name = nameOf(item.block('userAccount'));
    if (name) return name;
  }
  return null;
}

const pathOf = (file) => filePath(file.text('filePath'), file.text('fileName'));
const imageStep = (file) => ({
  name: file.text('fileName'),
  path: pathOf(file),
  sha256: file.text('sha256'),
});

/** One line of ancestry, and the command lines of the processes that are not on it. */
export function processesOf(evidence) {
  const processes = evidence.of('process');
  const keyOf = (item, pidField) => `${item.text('mdeDeviceId')} ${item.text(pidField)}`;
  const byPid = new Map(processes.map((item) => [keyOf(item, 'processId'), item]));
  function parentOf(item) {
    const parent = item.text('parentProcessId') && byPid.get(keyOf(item, 'parentProcessId'));
    // Pids are reused, so start times must agree where both are given.
    const started = parent && parent.time('processCreationDateTime');
    const expected = started && item.time('parentProcessCreationDateTime');
    return !expected || expected === started ? parent : null;
  }
  const line = longestLine(processes, parentOf);
  const chain = line.map((item) => ({
    ...imageStep(item.block('imageFile')),
    commandLine: item.text('processCommandLine'),
    pid: item.text('processId'),
    user: nameOf(item.block('userAccount')),
  }));
  if (line.length > 0) {
    const image = line[0].block('parentProcessImageFile');
    chain.unshift({ ...imageStep(image), pid: line[0].text('parentProcessId') });
  }
  const others = processes.filter((item) => !line.includes(item));
  return { chain, otherCommands: others.map((item) => item.text('processCommandLine')) };
}

const STOPPED = /^(blocked|prevented|remediated)$/i;

export function outcomeOf(evidence) {
  let stopped = 0;
  let seenOnly = 0;
  for (const item of evidence.all) {
    const detection = item.text('detectionStatus');
    if (STOPPED.test(detection) || STOPPED.test(item.text('remediationStatus'))) stopped++;
    else if (detection?.toLowerCase() === 'detected') seenOnly++;
  }
  if (stopped + seenOnly === 0) return {};
  if (stopped === 0) return { outcome: 'not_blocked', outcomeText: 'Detected only' };
  return {
    outcome: seenOnly === 0 ? 'blocked' : 'partly_blocked',
    outcomeText: `${stopped} of ${stopped + seenOnly} detected items blocked or remediated`,
  };
}

export function indicatorsOf(evidence) {
  const indicators = new Indicators();
  const addHashes = (file) =>
    indicators.addAll('hash', [file.text('sha256'), file.text('sha1'), file.text('md5')]);
  for (const item of evidence.of('ip')) indicators.add('ip', item.text('ipAddress'));
  for (const item of evidence.of('url')) {
    // Defender reports a bare domain as a URL.
    indicators.add(/[/:]/.test(item.text('url')) ? 'url' : 'domain', item.text('url'));
  }
  for (const item of evidence.of('dns')) indicators.add('domain', item.text('domainName'));
  for (const item of evidence.of('filehash')) indicators.add('hash', item.text('value'));
  for (const item of evidence.of('file')) {
    addHashes(item.block('fileDetails'));
    indicators.add('file', pathOf(item.block('fileDetails')));
  }
  for (const item of evidence.of('process')) addHashes(item.block('imageFile'));
  for (const item of [...evidence.of('registrykey'), ...evidence.of('registryvalue')]) {
    const key = item.text('registryKey');
    const hive = /^HK/i.test(key) ? null : item.text('registryHive');
    indicators.add('registry', key && joinPresent('\\', hive, key, item.text('registryValueName')));
  }
  for (const item of evidence.of('analyzedmessage')) {
    for (const sender of ['p1Sender', 'p2Sender']) {
      const address = item.block(sender).text('emailAddress');
      indicators.add('email', address?.slice(address.lastIndexOf('<') + 1).replace('>', ''));
    }
    indicators.add('ip', item.text('senderIp'));
    indicators.addAll('url', item.texts('urls'));
  }
  return indicators.list;
}
