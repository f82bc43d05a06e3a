import type { KeyValueStore } from '@/src/types/services';

export async function listKeys(storage: KeyValueStore, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
