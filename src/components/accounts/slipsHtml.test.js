import { buildCredential } from "../../../testing/accountFactories";
import { buildSlipsHtml } from "./slipsHtml";

test("a name with markup is printed as text", () => {
  const html = buildSlipsHtml([buildCredential({ displayName: "<b>A&B" })], "<i>School");

  expect(html).toContain("&#60;b&#62;A&#38;B");
  expect(html).not.toContain("<i>");
});

test("each class gets its own section", () => {
  const credentials = ["1", "2", "1"].map((className) => buildCredential({ className }));

  const sections = buildSlipsHtml(credentials, "School").split("<section>").slice(1);

  expect(sections.map((section) => section.match(/<article>/g).length)).toEqual([2, 1]);
});
