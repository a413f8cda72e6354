const WHITE = "#FFFFFF";

export const LIGHT_COLORS = {
  page: "#F8FAFC",
  surface: WHITE,
  surfaceMuted: "#F1F5F9",
  surfaceRaised: WHITE,
  track: "#E2E8F0",
  border: "#E2E8F0",
  outline: "#7C8BA1",
  text: "#0F172A",
  textSecondary: "#475569",
  placeholder: "#5F6F86",
  onSolid: WHITE,
  onSolidMuted: "#EFF6FF",
  onSolidTrack: "rgba(255, 255, 255, 0.28)",
  onSolidShade: "rgba(15, 23, 42, 0.22)",
  inverseSurface: "#1E293B",
  highlight: "#DDD6FE",
  scrim: "rgba(15, 23, 42, 0.5)",
  shadow: "rgba(15, 23, 42, 0.16)",
  viewer: "#020617",
  heroGradient: ["#2563EB", "#1E40AF"],
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  page: "#0B1120",
  surface: "#151E31",
  surfaceMuted: "#212C43",
  surfaceRaised: "#36445F",
  track: "#2B3853",
  border: "#2B3853",
  outline: "#7585A0",
  text: "#F1F5F9",
  textSecondary: "#B0BDD0",
  placeholder: "#94A3B8",
  inverseSurface: "#36445F",
  highlight: "#4C3A8F",
  scrim: "rgba(2, 6, 23, 0.72)",
  shadow: "rgba(0, 0, 0, 0.45)",
  heroGradient: ["#1D4ED8", "#1E3A8A"],
};

export const HIGH_CONTRAST_COLORS = {
  light: { border: "#64748B", outline: "#334155", textSecondary: "#1E293B", text: "#020617" },
  dark: { border: "#94A3B8", outline: "#CBD5E1", textSecondary: "#E2E8F0", text: WHITE },
};

// Each hue: its solid, then tint, fill, border and text in light, then the same four in dark.
// prettier-ignore
const HUES = {
  blue:    ["#2563EB", "#EFF6FF", "#DBEAFE", "#BFDBFE", "#1E40AF", "#14233F", "#1B3260", "#27468A", "#9CC3FD"],
  teal:    ["#0F766E", "#F0FDFA", "#D2F3EC", "#A7E8DC", "#115E59", "#0F2A2E", "#12403F", "#1A5A56", "#5EEAD4"],
  indigo:  ["#4F46E5", "#EEF2FF", "#E0E7FF", "#C7D2FE", "#3730A3", "#1C2046", "#2A2D68", "#3D3F94", "#B4BFFD"],
  violet:  ["#7C3AED", "#F5F3FF", "#EDE9FE", "#DDD6FE", "#5B21B6", "#241C45", "#372668", "#523596", "#CBBDFD"],
  sky:     ["#0369A1", "#F0F9FF", "#E0F2FE", "#BAE6FD", "#075985", "#0F263B", "#113A57", "#17547B", "#7DD3FC"],
  amber:   ["#B45309", "#FFFBEB", "#FEF3C7", "#F6DFA4", "#92400E", "#2B2214", "#463213", "#6B4A16", "#FCD34D"],
  green:   ["#15803D", "#F0FDF4", "#DCFCE7", "#B2E8C4", "#166534", "#10291F", "#154029", "#1E5E38", "#86EFAC"],
  red:     ["#B91C1C", "#FEF2F2", "#FEE2E2", "#F8B9B9", "#991B1B", "#341A21", "#501E25", "#7F2A30", "#FCA5A5"],
  slate:   ["#475569", "#F1F5F9", "#E8EDF4", "#CBD5E1", "#334155", "#1C263B", "#27334B", "#3E4C66", "#CBD5E1"],
  pink:    ["#BE185D", "#FDF2F8", "#FCE7F3", "#FBCFE8", "#9D174D", "#31182C", "#4E1D3B", "#782652", "#F9A8D4"],
  orange:  ["#C2410C", "#FFF7ED", "#FFE4CC", "#FED7AA", "#9A3412", "#301F18", "#502A17", "#7A3B18", "#FDBA74"],
  lime:    ["#4D7C0F", "#F7FEE7", "#ECFCCB", "#CFEA9A", "#3F6212", "#1E2917", "#2E4015", "#445F18", "#BEF264"],
  fuchsia: ["#A21CAF", "#FDF4FF", "#F7DCFD", "#F0C2FA", "#86198F", "#2C173A", "#481C56", "#6D247C", "#F0ABFC"],
  cyan:    ["#0E7490", "#ECFEFF", "#BFF0FA", "#9FE3F0", "#155E75", "#0E2935", "#0F4250", "#165D6F", "#67E8F9"],
  brown:   ["#7C5A3C", "#FAF6F1", "#EFE3D5", "#DFCBB4", "#5C4028", "#272220", "#3D332B", "#5C4A3A", "#E3CBAE"],
  olive:   ["#6B6A12", "#FBFBEA", "#EBEBC0", "#DADA9C", "#52510E", "#24261A", "#3A3B1B", "#575820", "#DEDE8A"],
};

// One hue per feature.
const TONE_HUES = {
  brand: "blue",
  timetable: "teal",
  notes: "indigo",
  tutor: "violet",
  school: "sky",
  exam: "amber",
  success: "green",
  danger: "red",
  neutral: "slate",
};

/** Subjects never take red, which marks allergens and errors, or slate, which marks activities. */
export const SUBJECT_HUE_NAMES = Object.keys(HUES).filter(
  (name) => !["red", "slate"].includes(name),
);

/**
 * A hue has `solid` (a ground for `colors.onSolid`), `tint` and the stronger `fill` (grounds for
 * `text`), `border`, and `accent` (icons, bars and links on a surface).
 */
export function createHues(isDark) {
  const entries = Object.entries(HUES).map(([name, [solid, ...shades]]) => {
    const [tint, fill, border, text] = isDark ? shades.slice(4) : shades.slice(0, 4);
    return [name, { solid, tint, fill, border, text, accent: isDark ? text : solid }];
  });
  return Object.fromEntries(entries);
}

export function createTones(hues) {
  return Object.fromEntries(Object.entries(TONE_HUES).map(([tone, name]) => [tone, hues[name]]));
}
