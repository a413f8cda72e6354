import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|testing|e2e)\/|\.test\.js$/;

function readSourcePaths(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

const [outputDirectory] = process.argv.slice(2);

for (const platform of ["ios", "android"]) {
  const sourcePaths = readSourcePaths(path.join(outputDirectory, "_expo/static/js", platform));
  // Guards the check below against a change in how source maps spell paths.
  if (!sourcePaths.includes("/src/registerApp.js")) {
    throw new Error(`The ${platform} source map does not list /src/registerApp.js`);
  }
  const leakedPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (leakedPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${leakedPaths.join(", ")}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
