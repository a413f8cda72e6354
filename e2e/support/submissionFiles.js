/** Files that start with the signature that the server checks. */
export const SUBMISSION_FILES = [
  {
    name: "탐구 보고서.hwpx",
    mimeType: "application/zip",
    buffer: Buffer.from("PK\x03\x04report"),
  },
  { name: "graph.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7 graph") },
];
