import pLimit from 'p-limit';
import { KEYS, memberOf } from '../keys';
import { keyValue, parseOrNull } from '../keyValue';
import { CACHE_FORMAT, FORMAT_KEY, upgradeCache } from './format';
import { MAX_VALUE_SIZE } from './limits';

const HEAD_KEY = memberOf(KEYS.cache, 'head');
const shardKey = (table, shard) => memberOf(KEYS.cache, `${table}.${shard}`);
const recordKey = (id) => memberOf(KEYS.cache, `record.${id}`);

// Small reads leave the thread free to draw and scroll between them.
const KEYS_PER_READ = 4;
const KEYS_PER_WRITE = 200;

const inBatches = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );

// One unreadable value fails the whole read on Android, so the others are asked for one by one.
const readTexts = (keys) =>
  keyValue
    .getTexts(keys)
    .catch(() =>
      Promise.all(keys.map(async (key) => (await keyValue.getTexts([key]).catch(() => [null]))[0])),
    );

async function writeTexts(pairs) {
  if (pairs.some(([, text]) => text.length > MAX_VALUE_SIZE)) {
    throw new RangeError('A cache value is too large to be read back.');
  }
  for (const batch of inBatches(pairs, KEYS_PER_WRITE)) await keyValue.setTexts(batch);
}

async function writeShards(changes) {
  for (const [table, shards] of changes) {
    await writeTexts(shards.map(({ shard, text }) => [shardKey(table, shard), text]));
  }
}

/**
 * Sharded tables, one record per alert, and a small head. Memory is the truth and `save` brings the
 * disk up to it in a fixed order: the tables `ahead`, the records, then the other tables as listed,
 * so the last may hold a cursor. What a failed save did not write goes with the next one.
 */
export async function openDeviceCache(tables, { ahead = [] } = {}) {
  const existed = await upgradeCache();
  const inTurn = pLimit(1);
  const unsavedRecords = new Map();
  const loads = {};
  let formatSaved = existed;
  let savedHead = null;

  const loadOnce = (name) => (loads[name] ??= loadTable(name, tables[name]));

  async function loadTable(name, table) {
    const shards = Array.from({ length: table.shardCount }, (_, shard) => shard);
    // A new cache writes its empty shards too, so that a missing one always means damage.
    if (!existed) shards.forEach(table.markChanged);
    let whole = true;
    for (const batch of inBatches(existed ? shards : [], KEYS_PER_READ)) {
      const texts = await readTexts(batch.map((shard) => shardKey(name, shard)));
      batch.forEach((shard, index) => (whole = table.loadShard(shard, texts[index]) && whole));
    }
    return whole;
  }

  async function write(makeHead) {
    // Taken together, so that the cursor is never ahead of the shards that go with it.
    const records = [...unsavedRecords];
    const changes = Object.entries(tables).map(([name, table]) => [name, table.takeChanges()]);
    const head = JSON.stringify(makeHead());
    const kept = records.filter(([, text]) => text !== null);
    const dropped = records.filter(([, text]) => text === null);

    try {
      await writeShards(changes.filter(([name]) => ahead.includes(name)));
      await writeTexts(kept.map(([id, text]) => [recordKey(id), text]));
      await writeShards(changes.filter(([name]) => !ahead.includes(name)));
      if (head !== savedHead) await writeTexts([[HEAD_KEY, head]]);
      if (!formatSaved) await keyValue.set(FORMAT_KEY, CACHE_FORMAT);
    } catch (error) {
      for (const [name, shards] of changes) {
        for (const { shard } of shards) tables[name].markChanged(shard);
      }
      throw error;
    } finally {
      // Also after a failure: on a full disk, this is what makes room.
      await keyValue.removeMany(dropped.map(([id]) => recordKey(id)));
    }

    [savedHead, formatSaved] = [head, true];
    for (const [id, text] of records) {
      if (unsavedRecords.get(id) === text) unsavedRecords.delete(id);
    }
  }

  return {
    /** The head, or null. It also fills `firstTable`, which must be small. */
    async readHead(firstTable) {
      [[savedHead]] = await Promise.all([readTexts([HEAD_KEY]), loadOnce(firstTable)]);
      const head = parseOrNull(savedHead);
      return Array.isArray(head?.items) ? head : null;
    },

    /** Fills the tables, and returns the names of those that lost a shard. */
    async load() {
      const damaged = [];
      for (const name of Object.keys(tables)) {
        if (!(await loadOnce(name))) damaged.push(name);
      }
      return damaged;
    },

    /** In the order of `ids`; null where a record is missing or damaged. */
    async readRecords(ids) {
      const texts = new Map(ids.map((id) => [id, unsavedRecords.get(id)]));
      const onDisk = ids.filter((id) => texts.get(id) === undefined);
      if (onDisk.length > 0) {
        const read = await readTexts(onDisk.map(recordKey));
        onDisk.forEach((id, index) => texts.set(id, read[index]));
      }
      return ids.map((id) => parseOrNull(texts.get(id)));
    },

    putRecord: (id, text) => unsavedRecords.set(id, text),
    removeRecord: (id) => unsavedRecords.set(id, null),
    save: (makeHead) => inTurn(() => write(makeHead)),
  };
}
