import { createAndroidFocusLock } from "./androidFocusLock";

test("the lock is unavailable before Android 10", async () => {
  expect(await createAndroidFocusLock({}, 28).getPermissionStatus()).toBe("unavailable");
});

test("the native module receives the end time in milliseconds, then the texts", async () => {
  const nativeModule = { startShield: jest.fn() };
  const texts = { title: "Focus time", message: "Until 20:10", buttonLabel: "Close" };

  await createAndroidFocusLock(nativeModule, 34).startShield({ endsAt: new Date(5000), texts });

  expect(nativeModule.startShield).toHaveBeenCalledWith(5000, "Focus time", "Until 20:10", "Close");
});
