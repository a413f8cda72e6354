import * as Print from "expo-print";

// In points. Without these options iOS lays out US Letter without margins, ignoring CSS @page.
const A4_PAGE = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

export const printer = {
  async printHtml(html) {
    try {
      await Print.printAsync({ html, ...A4_PAGE });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },
};
