import { getFieldRules } from "./fieldRules";

test("takes a field's limits from the server's schema", () => {
  expect(getFieldRules("PasswordChangeRequest", "newPassword").minLength).toEqual({
    value: 8,
    message: "Use at least 8 characters.",
  });
});

test("treats whitespace as missing in a required field", () => {
  expect(getFieldRules("SchoolSignInRequest", "loginId").validate("  ")).toBe(
    "Fill in this field.",
  );
});

test("names a field that the API does not have", () => {
  expect(() => getFieldRules("SchoolSignInRequest", "username")).toThrow(
    "SchoolSignInRequest.username",
  );
});
