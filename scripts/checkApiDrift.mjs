import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

const GENERATED_PATHS = [
  "server/openapi.json",
  "src/services/schema.d.ts",
  "src/services/fieldConstraints.json",
];

const previousContents = new Map(GENERATED_PATHS.map((path) => [path, readFileSync(path)]));
execSync("npm run --silent generate:api", { stdio: "inherit" });
const stalePaths = GENERATED_PATHS.filter(
  (path) => !readFileSync(path).equals(previousContents.get(path)),
);

if (stalePaths.length > 0) {
  console.error(`Regenerated stale files; commit them: ${stalePaths.join(", ")}`);
  process.exitCode = 1;
}
