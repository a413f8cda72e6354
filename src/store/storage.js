import AsyncStorage from "@react-native-async-storage/async-storage";

/** Part of every key. Increment it, with a migration, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

// The second message is that of Android 8 and earlier. "Could not allocate CursorWindow" must not
// match: it means low memory, and the row is intact.
const OVERSIZED_ROW_PATTERN = /Row too big to fit into CursorWindow|Couldn't read row 0, col 0/;

/**
 * Android stores a row of any size but can never read one over 2 MB, so such a row is deleted and
 * reads as missing. It is a cached query, or a write above the API's 1 MB body limit.
 */
async function readRow(key) {
  try {
    return await AsyncStorage.getItem(key);
  } catch (error) {
    if (!OVERSIZED_ROW_PATTERN.test(error.message)) throw error;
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
