import { choosePdf, submitFirstUpload, takePhotos } from "../support/uploadSteps";

const UPLOAD_ID = "0b9f6f0e-5d0c-4a57-9a52-3c1d2b7e8f10";

const TEXTS = {
  ko: {
    fileName: "생명과학 학습지.pdf",
    subject: "생명과학",
    notes: [
      { unit: "II. 물질대사", title: "세포 호흡과 에너지" },
      { unit: "III. 항상성", title: "신경계와 호르몬" },
    ],
    blurDetail: "사진이 흔들려 글자가 보이지 않아요.",
  },
  en: {
    fileName: "Biology handout.pdf",
    subject: "Biology",
    notes: [
      { unit: "II. Metabolism", title: "Cellular respiration" },
      { unit: "III. Homeostasis", title: "Nerves and hormones" },
    ],
    blurDetail: "The photo is too blurred to read.",
  },
};

function createFile(app) {
  return {
    name: TEXTS[app.language].fileName,
    mimeType: "application/pdf",
    buffer: Buffer.alloc(900_000),
  };
}

function buildUpload(app, changes) {
  const { fileName, subject } = TEXTS[app.language];
  return {
    id: UPLOAD_ID,
    fileName,
    subject,
    status: "processing",
    stage: "writing",
    pages: 12,
    readPageCount: 12,
    writtenPageCount: 8,
    skippedPages: [],
    error: null,
    noteIds: [],
    notes: [],
    ...changes,
  };
}

function describeServerState(name, getChanges) {
  return {
    name,
    login: "personal",
    arrange: (app) =>
      app.stubApi(`/uploads/${UPLOAD_ID}`, buildUpload(app, getChanges(TEXTS[app.language]))),
    path: `/student/uploads/${UPLOAD_ID}`,
  };
}

async function composeUpload(app) {
  await takePhotos(app, 2);
  await app.getButton("common:done").click();
  await app.chooseFiles(app.getButton("uploads:sources.add", { source: "PDF" }), createFile(app));
  await app.page.getByText(TEXTS[app.language].fileName).waitFor();
}

async function queueUploadOffline(app) {
  await app.setOffline(true);
  await choosePdf(app, createFile(app));
  await submitFirstUpload(app);
  await app.getText("uploads:status.waiting").waitFor();
}

async function sendRefusedUpload(app) {
  await composeUpload(app);
  await submitFirstUpload(app);
  await app.getButton("uploads:failure.sendRest").waitFor();
}

const UPLOAD_ROUTE = { login: "personal", path: "/student/upload" };

export const screens = [
  { ...UPLOAD_ROUTE, name: "sources" },
  { ...UPLOAD_ROUTE, name: "camera", steps: (app) => takePhotos(app, 2) },
  {
    name: "camera-denied",
    login: "personal",
    arrange: (app) => app.setDevSettings({ isCameraDenied: true }),
    path: "/student/upload?source=camera",
  },
  { ...UPLOAD_ROUTE, name: "draft", steps: composeUpload },
  {
    ...UPLOAD_ROUTE,
    name: "preview",
    async steps(app) {
      await composeUpload(app);
      await app
        .getButton("uploads:files.preview", { name: app.t("uploads:files.photo", { number: 1 }) })
        .click();
    },
  },
  {
    ...UPLOAD_ROUTE,
    name: "disclosure",
    async steps(app) {
      await choosePdf(app, createFile(app));
      await app.getButton("uploads:compose.submit").click();
    },
  },
  { ...UPLOAD_ROUTE, name: "offline", steps: queueUploadOffline },
  { ...UPLOAD_ROUTE, name: "refused", steps: sendRefusedUpload },
  describeServerState("processing", () => ({})),
  describeServerState("failed", () => ({ status: "failed", error: "ai_unavailable" })),
  describeServerState("done", ({ subject, notes, blurDetail }) => ({
    status: "done",
    stage: "finished",
    notes: notes.map((note, index) => ({ ...note, subject, id: String(index) })),
    skippedPages: [
      { page: 7, reason: "unreadable", detail: blurDetail },
      { page: 12, reason: "blank", detail: null },
    ],
  })),
  {
    name: "study-tab-offline",
    login: "personal",
    arrange: (app) => app.stubApi("/uploads", { items: [buildUpload(app)] }),
    path: "/student/study",
    async steps(app) {
      await app.page.getByText(TEXTS[app.language].fileName).waitFor();
      await app.navigate("/student/upload");
      await queueUploadOffline(app);
      await app.getButton("common:back").click();
    },
  },
  {
    ...UPLOAD_ROUTE,
    name: "unsent-changes",
    async steps(app) {
      await sendRefusedUpload(app);
      await app.navigate("/unsent-changes");
    },
  },
  { name: "unsent-changes-empty", login: "personal", path: "/unsent-changes" },
];
