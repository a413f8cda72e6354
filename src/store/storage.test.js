import AsyncStorage from "@react-native-async-storage/async-storage";

import { createStorage } from "./storage";

const OVERSIZED_ROW_ERROR = new Error("Row too big to fit into CursorWindow requiredPos=0");
const readRows = AsyncStorage.multiGet.getMockImplementation();
const storage = createStorage("test");

// The mock's getItem calls multiGet, as the library does.
function failReadsOf(failingKey, error) {
  AsyncStorage.multiGet.mockImplementation((keys) =>
    keys.some((key) => key.endsWith(failingKey)) ? Promise.reject(error) : readRows(keys),
  );
}

beforeEach(async () => {
  AsyncStorage.multiGet.mockImplementation(readRows);
  await storage.setItem("small", 1);
  await storage.setItem("large", 2);
});

test("entries lists the other rows when one is too large for Android to read", async () => {
  failReadsOf("large", OVERSIZED_ROW_ERROR);

  expect(await storage.entries()).toEqual([["small", 1]]);
});

test.each([OVERSIZED_ROW_ERROR, new Error("Couldn't read row 0, col 0 from CursorWindow.")])(
  "a row that is too large for Android to read is deleted: %s",
  async (error) => {
    failReadsOf("large", error);

    await storage.entries();

    expect(await AsyncStorage.getAllKeys()).toEqual(["v1/test/small"]);
  },
);

test.each([
  "Database Error",
  "Could not allocate CursorWindow 'RKStorage' of size 2097152 due to error -12.",
])("any other read error rejects and deletes nothing: %s", async (message) => {
  failReadsOf("large", new Error(message));

  await expect(storage.entries()).rejects.toThrow(message);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

test("entries keeps a stored null", async () => {
  await storage.setItem("small", null);

  expect(await storage.entries()).toContainEqual(["small", null]);
});
