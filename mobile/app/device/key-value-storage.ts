export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface AppStorage extends KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const json = await storage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

export function writeJson<Value>(storage: KeyValueStorage, key: string, value: Value): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
