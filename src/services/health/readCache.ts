import { LRUCache } from 'lru-cache';

/** Long enough for the methods that load one run to share their reads. */
export const RUN_CACHE_TTL_MS = 10_000;

/** A bounded, in-memory cache of pending and completed reads. A rejected read is not kept. */
export function createReadCache<Value>(limits: { max: number; ttl: number }) {
  const reads = new LRUCache<string, Promise<Value>>({ ...limits, ttlResolution: 0 });

  function set(key: string, read: Promise<Value>): Promise<Value> {
    reads.set(key, read);
    read.catch(() => reads.delete(key));
    return read;
  }

  return {
    get: (key: string) => reads.get(key),
    set,
    getOrRead: (key: string, read: () => Promise<Value>) => reads.get(key) ?? set(key, read()),
    clear: () => reads.clear(),
  };
}
