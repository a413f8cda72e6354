import * as Print from "expo-print";

import { printer } from "./printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

test("a document is laid out on A4 with 12 mm margins", async () => {
  await printer.printHtml("<p>Slip</p>");

  expect(Print.printAsync).toHaveBeenLastCalledWith({
    html: "<p>Slip</p>",
    width: 595,
    height: 842,
    margins: { top: 34, right: 34, bottom: 34, left: 34 },
  });
});

test("closing the print dialog is not an error", async () => {
  Print.printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });

  await expect(printer.printHtml("<p>Slip</p>")).resolves.toBeUndefined();
});
