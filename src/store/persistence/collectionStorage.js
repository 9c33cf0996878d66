import { COLLECTIONS, FALLBACK_DATA } from './collections';

const STORAGE_VERSION = 1;

// In UTF-16 code units. One takes at most 3 bytes in UTF-8, so a shard stays
// below the 2 MB that Android can read as one value.
const MAX_SHARD_LENGTH = 500000;
// Far above any real collection. A damaged header must not exhaust memory.
const MAX_SHARD_COUNT = 1000;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

const getShardKeys = (name, shardCount) =>
  Array.from({ length: shardCount }, (_, index) => `${name}.${index}`);

/** Never splits a surrogate pair, since half of one has no UTF-8 encoding. */
const splitIntoShards = json => {
  const shards = [];
  let start = 0;
  while (start < json.length) {
    const limit = start + MAX_SHARD_LENGTH;
    const end = HIGH_SURROGATE.test(json.charAt(limit - 1)) ? limit - 1 : limit;
    shards.push(json.slice(start, end));
    start = end;
  }
  return shards;
};

/** Reads and writes the collections of `COLLECTIONS` in a key-value `storage`. */
export const createCollectionStorage = storage => {
  const storedShardCounts = {};

  const readShards = async (name, shardCount) => {
    if (!Number.isInteger(shardCount) || shardCount > MAX_SHARD_COUNT) {
      throw new Error(`${name} has invalid shardCount ${shardCount}`);
    }
    storedShardCounts[name] = shardCount;
    const keys = getShardKeys(name, shardCount);
    const shards = await storage.getMany(keys);
    // The remaining shards could still join into valid JSON.
    const missingKey = keys.find(key => !shards[key]);
    if (missingKey) {
      throw new Error(`Shard ${missingKey} is missing`);
    }
    return keys.map(key => shards[key]).join('');
  };

  const readCollection = async name => {
    const { [name]: json } = await storage.getMany([name]);
    if (json === null) {
      return COLLECTIONS[name].defaultValue;
    }
    const header = JSON.parse(json);
    if (header.version !== STORAGE_VERSION) {
      throw new Error(`${name} has unsupported version ${header.version}`);
    }
    const data = header.shardCount
      ? JSON.parse(await readShards(name, header.shardCount))
      : header.data;
    if (!COLLECTIONS[name].isValid(data)) {
      throw new Error(`${name} does not match its stored format`);
    }
    return data;
  };

  /** An unreadable collection gets its fallback and is listed in `unreadableNames`. */
  const readAll = async () => {
    const data = {};
    const unreadableNames = [];
    for (const name of Object.keys(COLLECTIONS)) {
      try {
        // One retry, so that a transient error does not lead to a reset.
        data[name] = await readCollection(name).catch(() =>
          readCollection(name),
        );
      } catch {
        data[name] = FALLBACK_DATA[name];
        unreadableNames.push(name);
      }
    }
    return { data, unreadableNames };
  };

  /** Writes `{ [name]: value }` in one transaction. */
  const write = async collections => {
    const entries = {};
    const shardCounts = {};
    for (const [name, value] of Object.entries(collections)) {
      const json = JSON.stringify(value);
      const shards =
        json.length > MAX_SHARD_LENGTH ? splitIntoShards(json) : [];
      shardCounts[name] = shards.length;
      entries[name] =
        shards.length > 0
          ? `{"version":${STORAGE_VERSION},"shardCount":${shards.length}}`
          : `{"version":${STORAGE_VERSION},"data":${json}}`;
      // A transaction cannot also remove keys, so obsolete shards are emptied.
      const keyCount = Math.max(shards.length, storedShardCounts[name] ?? 0);
      getShardKeys(name, keyCount).forEach((key, index) => {
        entries[key] = shards[index] ?? '';
      });
    }
    await storage.setMany(entries);
    Object.assign(storedShardCounts, shardCounts);
  };

  return { readAll, write, clear: () => storage.clear() };
};
