import { readdir, readFile, writeFile } from "node:fs/promises";

const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_PATTERN = /^[#\s]*(Copyright (?:\(c\)|©|\d{4}).*?),?\s*$/im;

// Works that a dependency bundles under a different licence or author.
const BUNDLED_WORKS = [
  {
    name: "Ionicons",
    license: "MIT",
    copyright: null,
    url: "https://github.com/ionic-team/ionicons",
  },
  {
    name: "MathJax",
    license: "Apache-2.0",
    copyright: null,
    url: "https://github.com/mathjax/MathJax",
  },
];

async function readManifest(directory) {
  return JSON.parse(await readFile(`${directory}/package.json`, "utf8"));
}

/** `repository` is a Git address or npm's "owner/name" shorthand for GitHub. */
function getProjectUrl({ homepage, repository = "" }) {
  const match = (repository.url ?? repository).match(/(?:^|github\.com[:/])([\w-]+\/[\w.-]+)/);
  return match ? `https://github.com/${match[1].replace(/\.git$/, "")}` : (homepage ?? null);
}

async function describePackage(name) {
  const directory = `node_modules/${name}`;
  const manifest = await readManifest(directory);
  const fileName = (await readdir(directory)).find((entry) => LICENSE_FILE_PATTERN.test(entry));
  const text = fileName ? await readFile(`${directory}/${fileName}`, "utf8") : "";
  return {
    name,
    license: manifest.license,
    copyright: text.match(COPYRIGHT_PATTERN)?.[1] ?? null,
    url: getProjectUrl(manifest),
  };
}

const { dependencies } = await readManifest(".");
const packages = await Promise.all(Object.keys(dependencies).map(describePackage));
const works = [...packages, ...BUNDLED_WORKS].sort((left, right) =>
  left.name.localeCompare(right.name, "en"),
);
await writeFile("src/config/licenses.json", `${JSON.stringify(works, null, 2)}\n`);
