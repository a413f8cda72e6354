export async function takePhotos(app, count) {
  await app.getButton("uploads:sources.camera.title").click();
  for (let photoCount = 1; photoCount <= count; photoCount++) {
    await app.getButton("uploads:camera.shutter").click();
    await app.page.getByText(`${photoCount} / 30`).waitFor();
  }
}

export async function choosePdf(app, file) {
  await app.chooseFiles(app.getButton("uploads:sources.pdf.title"), file);
}

/** Submits the chosen files as a student's first upload, which shows the AI disclosure. */
export async function submitFirstUpload(app) {
  await app.getButton("uploads:compose.submit").click();
  await app.getButton("uploads:disclosure.accept").click();
}
