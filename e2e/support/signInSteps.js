import { randomUUID } from "node:crypto";

/** From the welcome screen to the code screen, with a new address. Returns the emailed code. */
export async function requestEmailCode(app) {
  const email = `mina.${randomUUID().slice(0, 6)}@example.com`;
  await app.getButton("auth:personal.title").click();
  await app.getField("auth:personal.email").fill(email);
  await app.getButton("auth:personal.submit").click();
  await app.getField("auth:code.label").waitFor();
  const [mail] = (await app.api.get(`/dev/mail?to=${email}`)).items;
  return mail.text.match(/\d{6}/)[0];
}

export async function signInWithPassword(app, loginId, password) {
  await app.getButton("auth:school.title").click();
  await app.getField("auth:school.loginId").fill(loginId);
  await app.getField("auth:school.password").fill(password);
  await app.getButton("auth:signIn").last().click();
}
