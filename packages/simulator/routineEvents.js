// Everyday detections for the generator. Each takes the random draws `{host, user, ip, domain,
// name}` and returns the rest of an event (see core/demo/records/build.js).

const SYSTEM = 'C:\\Windows\\System32';
const EXPLORER = ['C:\\Windows\\explorer.exe', 'C:\\Windows\\Explorer.EXE'];
const tool = (name, args) => [`${SYSTEM}\\${name}`, `${name} ${args}`];
const powershell = (args) => [
  `${SYSTEM}\\WindowsPowerShell\\v1.0\\powershell.exe`,
  `powershell.exe ${args}`,
];
const shell = tool('cmd.exe', '/d /q');

const ENDPOINT_STEPS = [
  'Review the process tree and ask the signed-in user whether they expected this activity.',
  'Search other devices for the same file, command line and remote address.',
  'If it is not explained, isolate the device and reset the credentials used on it.',
];

const ENDPOINT = [
  ({ domain }) => ({
    title: 'PowerShell downloaded and ran a remote script',
    description: `PowerShell fetched a script from ${domain} and ran it in memory without writing it to disk.`,
    tactic: 'Execution',
    technique: ['T1059.001', 'PowerShell'],
    chain: [EXPLORER, shell, powershell(`-nop -c "iex (irm https://${domain}/setup)"`)],
    domain,
  }),
  ({ user, name }) => ({
    title: 'Unsigned program added to a Run key',
    description: 'A program in a user-writable folder was set to start at every sign-in.',
    tactic: 'Persistence',
    technique: ['T1547.001', 'Registry Run Keys / Startup Folder'],
    chain: [
      EXPLORER,
      shell,
      tool('reg.exe', `add HKCU\\Software\\Microsoft\\Windows\\CurrentVersion\\Run /v ${name}`),
    ],
    file: `C:\\Users\\${user}\\AppData\\Roaming\\${name}.exe`,
  }),
  ({ ip, name }) => ({
    title: 'Certutil used to download a file',
    description: `The certificate utility fetched a file from ${ip}, a way around download controls.`,
    tactic: 'Command and Control',
    technique: ['T1105', 'Ingress Tool Transfer'],
    chain: [
      EXPLORER,
      shell,
      tool('certutil.exe', `-urlcache -f http://${ip}/${name}.bin ${name}.bin`),
    ],
    ip,
  }),
  ({ user, name }) => ({
    title: 'Unapproved remote access tool started',
    description:
      'A remote desktop tool that is not on the approved list ran from the Downloads folder.',
    tactic: 'Command and Control',
    technique: ['T1219', 'Remote Access Software'],
    chain: [
      EXPLORER,
      [`C:\\Users\\${user}\\Downloads\\${name}-support.exe`, `${name}-support.exe --portable`],
    ],
    file: `C:\\Users\\${user}\\Downloads\\${name}-support.exe`,
  }),
  () => ({
    title: 'Saved credentials were listed',
    description: 'A command listed the credentials stored in Windows Credential Manager.',
    tactic: 'Credential Access',
    technique: ['T1555.004', 'Windows Credential Manager'],
    chain: [EXPLORER, shell, tool('cmdkey.exe', '/list')],
  }),
  ({ name }) => ({
    title: 'New local administrator account',
    description: `The account ${name} was added to the local Administrators group from a command prompt.`,
    tactic: 'Persistence',
    technique: ['T1136.001', 'Local Account'],
    chain: [EXPLORER, shell, tool('net.exe', `localgroup Administrators ${name} /add`)],
  }),
  ({ domain }) => ({
    title: 'Mshta opened remote content',
    description: `The HTML application host loaded a page from ${domain}, first seen this week.`,
    tactic: 'Defense Evasion',
    technique: ['T1218.005', 'Mshta'],
    chain: [EXPLORER, shell, tool('mshta.exe', `https://${domain}/verify.hta`)],
    domain,
  }),
  () => ({
    title: 'Windows Firewall was turned off',
    description: 'The firewall was disabled for every network profile from the command line.',
    tactic: 'Defense Evasion',
    technique: ['T1562.004', 'Disable or Modify System Firewall'],
    chain: [EXPLORER, shell, tool('netsh.exe', 'advfirewall set allprofiles state off')],
  }),
].map((describe) => (draws) => ({
  hosts: [draws.host],
  user: draws.user,
  remediation: ENDPOINT_STEPS,
  ...describe(draws),
}));

const AZURE_STEPS = [
  'Ask the owner of the resource whether this activity was planned.',
  'Review its activity log for other operations by the same caller or address.',
  'Limit network access to known ranges and rotate any keys that the caller could read.',
];

const AZURE = [
  ({ ip, name }) => ({
    type: 'Storage.Blob_GeoAnomaly',
    title: 'Storage account read from an unusual location',
    description: `Blobs in st${name} were read from ${ip}, a location that has not used this account in 60 days.`,
    resource: { kind: 'Storage', name: `st${name}` },
    tactic: 'Collection',
    technique: ['T1530'],
  }),
  ({ ip, name }) => ({
    type: 'SQL.DB_BruteForce',
    title: 'Repeated failed sign-ins to a SQL server',
    description: `${ip} tried many different credentials against sql-${name}. None has succeeded so far.`,
    resource: { kind: 'SQL Server', name: `sql-${name}` },
    tactic: 'Credential Access',
    technique: ['T1110'],
  }),
  ({ user, name }) => ({
    type: 'KV_UserAnomaly',
    title: 'Key vault accessed by an unfamiliar user',
    description: `${user} read secrets from kv-${name} for the first time.`,
    resource: { kind: 'Key Vault', name: `kv-${name}` },
    tactic: 'Credential Access',
    technique: ['T1555.006'],
  }),
  ({ name }) => ({
    type: 'K8S_SensitiveMount',
    title: 'Container mounted a sensitive host path',
    description: `A new pod in aks-${name} mounts the node's root file system with write access.`,
    resource: { kind: 'Kubernetes Service', name: `aks-${name}` },
    tactic: 'Privilege Escalation',
    technique: ['T1611'],
  }),
  ({ host, domain }) => ({
    type: 'VM_SuspectDownload',
    title: 'Suspicious download on a virtual machine',
    description: `A background transfer job on ${host.name} fetched a program from ${domain}.`,
    resource: { kind: 'Virtual Machine', name: host.name },
    hosts: [host],
    chain: [shell, tool('bitsadmin.exe', `/transfer job https://${domain}/a.exe C:\\Temp\\a.exe`)],
    tactic: 'Execution',
    technique: ['T1197'],
    domain,
  }),
].map((describe) => (draws) => {
  const event = describe(draws);
  const resource = { ...event.resource, group: `rg-${draws.name}` };
  return { user: draws.user, ip: draws.ip, remediation: AZURE_STEPS, ...event, resource };
});

const AWS = [
  ({ host, ip }) => ({
    type: 'UnauthorizedAccess:EC2/SSHBruteForce',
    title: `${ip} is guessing SSH passwords on ${host.name}`,
    description: `${ip} opened many short SSH connections to instance ${host.instanceId}.`,
    hosts: [host],
    port: 22,
    inbound: true,
    ip,
  }),
  ({ host, domain }) => ({
    type: 'CryptoCurrency:EC2/BitcoinTool.B!DNS',
    title: `${host.name} looked up a mining pool`,
    description: `Instance ${host.instanceId} resolved ${domain}, which is linked to cryptocurrency mining.`,
    hosts: [host],
    domain,
  }),
  ({ ip, name }) => ({
    type: 'Discovery:IAMUser/AnomalousBehavior',
    title: `Role ${name}-app made unusual discovery calls`,
    description: `The role listed IAM roles from ${ip}, which it has not done before.`,
    role: `${name}-app`,
    api: 'iam:ListRoles',
    ip,
  }),
  ({ ip, name }) => ({
    type: 'Stealth:S3/ServerAccessLoggingDisabled',
    title: `Access logging was turned off for bucket ${name}-assets`,
    description: `Role ${name}-app disabled server access logging, so reads are no longer recorded.`,
    role: `${name}-app`,
    bucket: `${name}-assets`,
    api: 's3:PutBucketLogging',
    ip,
  }),
  ({ host, ip }) => ({
    type: 'Behavior:EC2/NetworkPortUnusual',
    title: `${host.name} connected out on an unusual port`,
    description: `Instance ${host.instanceId} reached ${ip} on port 8443 for the first time.`,
    hosts: [host],
    port: 8443,
    ip,
  }),
];

export const ROUTINE_EVENTS = { E1: ENDPOINT, E2: ENDPOINT, C1: AZURE, C2: AWS };
