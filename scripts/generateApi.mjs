import { readFile, writeFile } from "node:fs/promises";

import openapiTS, { astToString } from "openapi-typescript";

const CONSTRAINT_KEYWORDS = [
  "x-maxBytes",
  "minLength",
  "maxLength",
  "pattern",
  "minimum",
  "maximum",
  "minItems",
  "maxItems",
];

function collectSchemaNames(node, schemas, names = new Set()) {
  for (const [key, value] of Object.entries(node)) {
    if (key === "$ref") {
      const name = value.split("/").at(-1);
      if (!names.has(name)) collectSchemaNames(schemas[name], schemas, names.add(name));
    } else if (value !== null && typeof value === "object") {
      collectSchemaNames(value, schemas, names);
    }
  }
  return names;
}

function getFieldConstraints(property, isRequired) {
  // Pydantic declares a nullable field as anyOf [type, null].
  const variants = property.anyOf ?? [property];
  const isNullable = variants.some((variant) => variant.type === "null");
  const keywords = Object.entries(Object.assign({}, ...variants, property));
  return {
    required: isRequired && !isNullable,
    ...Object.fromEntries(keywords.filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword))),
  };
}

function getSchemaConstraints({ properties = {}, required = [] }) {
  return Object.fromEntries(
    Object.entries(properties).map(([fieldName, property]) => [
      fieldName,
      getFieldConstraints(property, required.includes(fieldName)),
    ]),
  );
}

function getRequestConstraints({ paths, components: { schemas } }) {
  const requestBodies = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.requestBody);
  const names = [...collectSchemaNames(requestBodies, schemas)].sort();
  return Object.fromEntries(names.map((name) => [name, getSchemaConstraints(schemas[name])]));
}

const specification = JSON.parse(await readFile("server/openapi.json", "utf8"));
await writeFile(
  "src/services/fieldConstraints.json",
  `${JSON.stringify(getRequestConstraints(specification), null, 2)}\n`,
);
await writeFile("src/services/schema.d.ts", astToString(await openapiTS(specification)));
