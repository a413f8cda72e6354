export async function sendTutorMessage(app, text) {
  await app.getField("tutor:composer.label").fill(text);
  await app.getButton("tutor:composer.send").last().click();
}
