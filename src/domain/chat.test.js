import { getFollowUpKeys, mergeMessages } from "./chat";

const QUESTION = { id: "m1", role: "user", text: "Why?" };
const REPLY = { id: "m2", role: "tutor", text: "Because.", replyToId: "m1" };

test("shows a message once when it is both local and stored", () => {
  const messages = mergeMessages([REPLY, QUESTION], [QUESTION, REPLY]);

  expect(messages.map(({ id }) => id)).toEqual(["m1", "m2"]);
});

test("marks a message that never reached the server as not stored", () => {
  const [message] = mergeMessages([], [QUESTION]);

  expect(message).toMatchObject({ isStored: false, isAnswered: false });
});

test("offers no follow-up after an explanation", () => {
  expect(getFollowUpKeys({ ...REPLY, kind: "explanation" })).toEqual([]);
});
