import AsyncStorage from "@react-native-async-storage/async-storage";

/** Part of every key. Increment it, with a migration, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

/**
 * Android stores a row of any size but cannot read one that exceeds its 2 MB CursorWindow. Only a
 * cached query can grow that large, so such a row is deleted and reads as missing.
 */
async function readRow(key) {
  try {
    return await AsyncStorage.getItem(key);
  } catch (error) {
    if (!error.message.includes("CursorWindow")) throw error;
    await AsyncStorage.removeItem(key);
    return null;
  }
}

/** A JSON key-value view of the AsyncStorage entries under one prefix. */
export function createStorage(namespace) {
  const prefix = `v${STORAGE_FORMAT_VERSION}/${namespace}/`;
  const listKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    getItem: async (key) => JSON.parse(await readRow(prefix + key)),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),

    async entries() {
      const keys = await listKeys();
      // multiGet would reject as a whole for one oversized row.
      const rows = await Promise.all(keys.map(async (key) => [key, await readRow(key)]));
      return rows
        .filter(([, json]) => json !== null)
        .map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]);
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
