import AsyncStorage from "@react-native-async-storage/async-storage";

/** Part of every key. Increment it, with a migration, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

/** A JSON key-value view of the AsyncStorage entries under one prefix. */
export function createStorage(namespace) {
  const prefix = `v${STORAGE_FORMAT_VERSION}/${namespace}/`;
  const listKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    getItem: async (key) => JSON.parse(await AsyncStorage.getItem(prefix + key)),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),

    async entries() {
      const keys = await listKeys();
      const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return pairs.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]);
    },

    async clear() {
      const keys = await listKeys();
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

/** @param {"queries" | "values" | "writes"} area */
export function createUserStorage(userId, area) {
  return createStorage(`users/${userId}/${area}`);
}
