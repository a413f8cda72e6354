export const NOTE_ID = "note-1";

export function buildSection(number, fields) {
  return {
    id: `section-${number}`,
    heading: `Topic ${number}`,
    body: `Body of topic ${number}.`,
    tables: [],
    flow: [],
    examPoints: [],
    standardCodes: [],
    sourcePages: [],
    ...fields,
  };
}

const LABELS = { id: NOTE_ID, subject: "Biology", unit: "Metabolism", title: "Respiration" };
const CREATED_AT = "2027-03-02T09:00:00Z";

export function buildNote(fields) {
  return {
    ...LABELS,
    createdAt: CREATED_AT,
    uploadId: null,
    sharedToken: null,
    shareUrl: null,
    sections: [1, 2, 3, 4, 5].map((number) => buildSection(number)),
    standardStatements: {},
    bookmarkedSectionIds: [],
    position: null,
    ...fields,
  };
}

export function buildNoteSummary(fields) {
  return {
    ...LABELS,
    createdAt: CREATED_AT,
    sectionCount: 5,
    sectionIndex: null,
    readAt: null,
    isShared: false,
    ...fields,
  };
}
