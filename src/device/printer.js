import * as Print from "expo-print";

export const printer = {
  async printHtml(html) {
    try {
      await Print.printAsync({ html });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },
};
