import { i18n } from "../i18n";
import fieldConstraints from "./fieldConstraints.json";

/** The server's limits for one field of a request schema, named as in the OpenAPI file. */
export function getFieldConstraints(schemaName, fieldName) {
  const constraints = fieldConstraints[schemaName]?.[fieldName];
  if (!constraints) throw new Error(`No request field ${schemaName}.${fieldName} in the API`);
  return constraints;
}

/**
 * The same limits as react-hook-form `rules`. Call it while rendering, as it translates.
 * `messages` replaces the default text of a rule, for example `{pattern: "..."}`.
 */
export function getFieldRules(schemaName, fieldName, messages = {}) {
  const constraints = getFieldConstraints(schemaName, fieldName);
  const getMessage = (name, count) => messages[name] ?? i18n.t(`validation.${name}`, { count });
  const createLimitRule = (name, value) =>
    value === undefined ? undefined : { value, message: getMessage(name, value) };

  return {
    required: constraints.required && getMessage("required"),
    minLength: createLimitRule("minLength", constraints.minLength),
    maxLength: createLimitRule("maxLength", constraints.maxLength),
    min: createLimitRule("min", constraints.minimum),
    max: createLimitRule("max", constraints.maximum),
    pattern: constraints.pattern && {
      value: new RegExp(constraints.pattern),
      message: getMessage("pattern"),
    },
    validate: (value) =>
      !constraints.required || String(value).trim() !== "" || getMessage("required"),
  };
}
