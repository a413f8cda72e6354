const pressButton = (key) => (app) => app.getButton(key).click();

export const screens = [
  { name: "student", login: "student", path: "/settings" },
  { name: "staff", login: "teacher", path: "/settings" },
  {
    name: "theme",
    login: "student",
    path: "/settings",
    steps: pressButton("settings:theme.title"),
  },
  { name: "accessibility", login: "student", path: "/settings/accessibility" },
  { name: "account", login: "student", path: "/settings/account" },
  {
    name: "name",
    login: "personal",
    path: "/settings/account",
    steps: pressButton("settings:account.name"),
  },
  { name: "password", login: "student", path: "/settings/password" },
  { name: "delete-account", login: "student", path: "/settings/delete-account" },
  { name: "privacy", login: "student", path: "/settings/privacy" },
  { name: "licenses", login: "student", path: "/settings/licenses" },
];
