const { version } = require("../package.json");

module.exports = {
  name: "Bellnote",
  slug: "bellnote-dev",
  version,
  scheme: "bellnote",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
};
