import AsyncStorage from '@react-native-async-storage/async-storage';

/** Sign-out keeps a `preference` and removes a `cache` item. */
type StorageArea = 'preference' | 'cache';

export interface StorageItem {
  area: StorageArea;
  name: string;
}

/** Builds a file name part that is unique per server and user. */
export function buildStorageKey(apiUrl: string, userId: string): string {
  return `${apiUrl
    .replace(/^https?:\/\//, '')
    .replace(/\W/g, '-')
    .slice(0, 100)}_${userId}`;
}

export async function readStorageItem<Value>(
  storageKey: string,
  { area, name }: StorageItem,
): Promise<Value | null> {
  const json = await AsyncStorage.getItem(`${storageKey}/${area}/${name}`);
  return json === null ? null : (JSON.parse(json) as Value);
}

export function writeStorageItem(
  storageKey: string,
  { area, name }: StorageItem,
  value: unknown,
): Promise<void> {
  return AsyncStorage.setItem(`${storageKey}/${area}/${name}`, JSON.stringify(value));
}

export async function clearCachedItems(storageKey: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const cacheKeys = keys.filter((key) => key.startsWith(`${storageKey}/cache/`));
  if (cacheKeys.length > 0) await AsyncStorage.multiRemove(cacheKeys);
}
