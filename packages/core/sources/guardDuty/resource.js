import { fullDnsName, instanceId, instanceIn } from '../records/machines.js';
import { lastSegment } from '../records/text.js';

// By lower-case `resourceType`: the detail block, the fields that identify it, those that name it.
// Several blocks can come together, so the type decides and not which of them is present.
const RESOURCES = new Map([
  ['instance', ['instanceDetails', ['instanceId'], []]],
  ['accesskey', ['accessKeyDetails', ['accessKeyId', 'principalId', 'userName'], ['userName']]],
  ['s3bucket', ['s3BucketDetails', ['arn', 'name'], ['name']]],
  ['s3object', ['s3BucketDetails', ['arn', 'name'], ['name']]],
  ['ekscluster', ['eksClusterDetails', ['arn', 'name'], ['name']]],
  ['kubernetescluster', ['eksClusterDetails', ['arn', 'name'], ['name']]],
  ['ecscluster', ['ecsClusterDetails', ['arn', 'name'], ['name']]],
  ['container', ['containerDetails', ['id', 'name', 'image'], ['name', 'image']]],
  [
    'rdsdbinstance',
    ['rdsDbInstanceDetails', ['dbInstanceArn', 'dbInstanceIdentifier'], ['dbInstanceIdentifier']],
  ],
  [
    'rdslimitlessdb',
    [
      'rdsLimitlessDbDetails',
      ['dbShardGroupArn', 'dbShardGroupIdentifier'],
      ['dbShardGroupIdentifier'],
    ],
  ],
  ['lambda', ['lambdaDetails', ['functionArn', 'functionName'], ['functionName']]],
  ['lambdafunction', ['lambdaDetails', ['functionArn', 'functionName'], ['functionName']]],
  ['ebssnapshot', ['ebsSnapshotDetails', ['snapshotArn'], []]],
  ['ec2image', ['ec2ImageDetails', ['imageArn'], []]],
  ['ec2ami', ['ec2ImageDetails', ['imageArn'], []]],
  ['recoverypoint', ['recoveryPointDetails', ['recoveryPointArn'], ['backupVaultName']]],
  ['bedrockguardrail', ['bedrockGuardrailDetails', ['guardrailArn', 'guardrailId'], []]],
]);

export function resourceOf(finding, sequence) {
  const resource = finding.block('resource');
  const resourceType = resource.text('resourceType');
  const found = describedIn(resource, resourceType) ?? firstOf(sequence);
  if (found) return { ...found, resourceType: found.resourceType ?? resourceType };
  const account = finding.text('accountId');
  return { resourceId: account, resourceName: account && `AWS account ${account}`, resourceType };
}

function describedIn(resource, resourceType) {
  const known = RESOURCES.get(resourceType?.toLowerCase());
  // For a type that is new or missing, a block that stands alone can only be the resource.
  const candidates = known
    ? [known]
    : [...RESOURCES.values()].filter(([block]) => resource.block(block).exists);
  if (new Set(candidates.map(([block]) => block)).size !== 1) return null;
  const [[block, idFields, nameFields]] = candidates;
  const details = resource.block(block);
  const resourceId = details.text(...idFields);
  if (!resourceId) return null;
  const name = details.text(...nameFields) ?? nameTag(details) ?? lastSegment(resourceId);
  return { resourceId, resourceName: name ?? resourceId };
}

const nameTag = (details) =>
  details
    .blocks('tags')
    .find((tag) => tag.text('key') === 'Name')
    ?.text('value');

function firstOf(sequence) {
  const first = sequence.blocks('resources').find((item) => item.text('uid', 'name'));
  if (!first) return null;
  return {
    resourceId: first.text('uid', 'name'),
    resourceName: first.text('name', 'uid'),
    resourceType: first.text('resourceType'),
  };
}

export function machinesOf(resource, sequence) {
  const instance = resource.block('instanceDetails');
  return {
    cloudInstanceIds: [
      instanceId(instance.text('instanceId')),
      ...sequence.blocks('resources').map((item) => instanceIn(item.text('uid'))),
    ],
    dnsNames: instance
      .blocks('networkInterfaces')
      .flatMap((card) => [card.text('privateDnsName'), card.text('publicDnsName')])
      .map((name) => fullDnsName(name)),
  };
}

export function userOf(resource, service, sequence) {
  return (
    resource.block('kubernetesDetails').block('kubernetesUserDetails').text('username') ??
    resource.block('rdsDbUserDetails').text('user') ??
    resource.block('accessKeyDetails').text('userName', 'principalId') ??
    service.block('runtimeDetails').block('process').text('user') ??
    sequence.block('actors').block('user').text('name')
  );
}

export function resourceFacts(resource) {
  const instance = resource.block('instanceDetails');
  const workload = resource.block('kubernetesDetails').block('kubernetesWorkloadDetails');
  const buckets = resource.blocks('s3BucketDetails').map((bucket) => bucket.text('name'));
  return [
    ['Instance', instance.text('instanceId')],
    ['Private IP', instance.block('networkInterfaces').text('privateIpAddress')],
    ['Public IP', instance.block('networkInterfaces').text('publicIp')],
    ['Identity type', resource.block('accessKeyDetails').text('userType')],
    ['Buckets', buckets.filter(Boolean).join(', ')],
    ['Workload', workload.text('name')],
    ['Namespace', workload.text('namespace')],
    [
      'Container image',
      resource.block('containerDetails').text('image') ??
        workload.block('containers').text('image'),
    ],
    ['Database', resource.block('rdsDbUserDetails').text('database')],
  ];
}
