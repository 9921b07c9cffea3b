// FNV-1a. It decides which shard holds an id, so it is part of the stored format.
function hash(text) {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return value >>> 0;
}

const same = (value) => value;

/**
 * Stores `map` in `shardCount` pieces and knows which of them have changed. Whoever changes the map
 * directly calls `touch` afterwards. `decode` returns null, or throws, for a value that is damaged.
 */
export function createTable(shardCount, { map = new Map(), encode = same, decode = same } = {}) {
  const shards = Array.from({ length: shardCount }, () => new Set());
  const changed = new Set();

  function touch(id) {
    const shard = hash(id) % shardCount;
    shards[shard][map.has(id) ? 'add' : 'delete'](id);
    changed.add(shard);
  }

  function parseShard(text) {
    try {
      const entries = JSON.parse(text).map(([id, value]) => [id, decode(value)]);
      return entries.every(([id, value]) => typeof id === 'string' && value) ? entries : null;
    } catch {
      return null;
    }
  }

  return {
    shardCount,
    map,
    touch,
    touchAll: () => shards.forEach((ids) => [...ids].forEach(touch)),

    set(id, value) {
      map.set(id, value);
      touch(id);
    },

    delete(id) {
      if (map.delete(id)) touch(id);
    },

    /** False if the text is not a whole shard. It then stays empty, and is written afresh. */
    loadShard(shard, text) {
      const entries = parseShard(text);
      if (!entries) changed.add(shard);
      for (const [id, value] of entries ?? []) {
        map.set(id, value);
        shards[shard].add(id);
      }
      return entries !== null;
    },

    /** The changed shards as `{shard, text}`. They count as saved until `markChanged`. */
    takeChanges() {
      const taken = [...changed].map((shard) => ({
        shard,
        text: JSON.stringify([...shards[shard]].map((id) => [id, encode(map.get(id))])),
      }));
      changed.clear();
      return taken;
    },

    markChanged: (shard) => changed.add(shard),
  };
}
