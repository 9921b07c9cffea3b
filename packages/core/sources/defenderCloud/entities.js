import { longestLine } from '../records/ancestry.js';
import { NOTHING } from '../records/fields.js';
import { Indicators } from '../records/indicators.js';
import { accountName, filePath, joinPresent, wordKey } from '../records/text.js';

/**
 * The alert's entities: `of(type)`, and `follow(entity, key)` for one that another points at.
 * `$id`s differ from one reply to the next, so they are resolved here and go no further.
 */
export function sortEntities(properties) {
  const byType = new Map();
  const byId = new Map();
  for (const entity of properties.blocks('entities')) {
    const type = wordKey(entity.text('type'));
    if (!byType.has(type)) byType.set(type, []);
    byType.get(type).push(entity);
    byId.set(entity.text('$id'), entity);
  }
  const resolve = (pointer) => {
    const ref = pointer.text('$ref');
    return ref ? (byId.get(ref) ?? NOTHING) : pointer;
  };
  return {
    of: (type) => byType.get(type) ?? [],
    follow: (entity, key) => resolve(entity.block(key)),
    followAll: (entity, key) => entity.blocks(key).map(resolve),
  };
}

const nameOf = (account) => accountName(account.text('ntDomain'), account.text('name'));
const pathOf = (file) => filePath(file.text('directory'), file.text('name'));

export function userOf(entities, extended) {
  const accounts = entities.of('account');
  return (
    accounts.map(nameOf).find(Boolean) ??
    extended.text('user Name', 'username', 'client Principal Name', 'principal name') ??
    accounts.map((account) => account.text('aadUserId')).find(Boolean)
  );
}

const hashesOf = (entities, file) =>
  entities.followAll(file, 'fileHashes').map((hash) => hash.text('value'));

// Other vendors, and the tools on the machine itself, give pids in decimal.
const decimal = (pid) => (/^0x[0-9a-f]{1,12}$/i.test(pid) ? String(Number(pid)) : pid);

export function processChainOf(entities, extended) {
  const parentOf = (entity) => {
    const parent = entities.follow(entity, 'parentProcess');
    return parent.exists ? parent : null;
  };
  const line = longestLine(entities.of('process'), parentOf);
  if (line.length === 0) {
    return [
      {
        name: extended.text('suspicious Process'),
        commandLine: extended.text('suspicious Command Line'),
        pid: decimal(extended.text('suspicious Process Id')),
      },
    ];
  }
  return line.map((entity) => {
    const image = entities.follow(entity, 'imageFile');
    return {
      name: image.text('name'),
      commandLine: entity.text('commandLine'),
      path: pathOf(image),
      pid: decimal(entity.text('processId')),
      user: nameOf(entities.follow(entity, 'account')),
      sha256: hashesOf(entities, image).find((hash) => hash?.length === 64),
    };
  });
}

const ADDRESS_PROPERTY = /(^|\s)ip\s?(address(es)?)?$/i;

export function indicatorsOf(entities, properties) {
  const indicators = new Indicators();
  for (const ip of entities.of('ip')) indicators.add('ip', ip.text('address'));
  for (const [label, text] of properties) {
    if (ADDRESS_PROPERTY.test(label)) indicators.addAll('ip', text.split(/[,;\s]+/));
  }
  for (const dns of entities.of('dns')) indicators.add('domain', dns.text('domainName'));
  for (const url of entities.of('url')) indicators.add('url', url.text('url'));
  for (const hash of entities.of('filehash')) indicators.add('hash', hash.text('value'));
  for (const file of entities.of('file')) {
    indicators.addAll('hash', hashesOf(entities, file));
    indicators.add('file', pathOf(file));
  }
  for (const key of entities.of('registrykey')) {
    indicators.add('registry', joinPresent('\\', key.text('hive'), key.text('key')));
  }
  return indicators.list;
}

export function entityFacts(entities) {
  return entities.of('ip').flatMap((ip) => {
    const about = (text) => text && joinPresent(': ', ip.text('address'), text);
    const place = ip.block('location');
    return [
      ...ip
        .blocks('threatIntelligence')
        .map((report) => [
          'Threat intelligence',
          about(joinPresent(', ', report.text('threatType'), report.text('threatName'))),
        ]),
      [
        'IP location',
        about(joinPresent(', ', place.text('city'), place.text('countryName', 'countryCode'))),
      ],
    ];
  });
}
