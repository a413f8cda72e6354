export * from "./metrics";
export * from "./theme";
export { FONT_FAMILIES, getTextMetrics } from "./typography";
