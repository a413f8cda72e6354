export const fakePrinter = {
  /** Opens the document in a new tab, from which the browser can print it. */
  async printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
  },
};
