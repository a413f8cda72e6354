import * as Sharing from "expo-sharing";

import { files } from "./files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((directory, name) => ({ uri: name, create: jest.fn(), write: jest.fn() })),
}));

test.each([
  ["[국어] 수행평가 {1}.hwp", "_국어_ 수행평가 _1_.hwp"],
  ["../report.pdf", ".._report.pdf"],
])("the file %s is shared as %s", async (name, expectedName) => {
  await files.shareContent({ content: "", name });

  expect(Sharing.shareAsync.mock.lastCall[0]).toBe(expectedName);
});
