import { Dimensions } from "react-native";

const { width, height } = Dimensions.get("window");
const DEVICE_SCALE = Math.min(width, height) >= 600 ? 1.2 : 1;

/** A size in points, larger on tablets. */
export const pt = (size) => Math.round(size * DEVICE_SCALE);

export const TOUCH_TARGET = pt(44);
export const SCREEN_MARGIN = width < 380 ? 12 : 24;
export const WIDEST_PANEL = pt(420);
export const WIDEST_PAGE = pt(720);

// Text and the fills under white text are darker than their roles, to keep a contrast of 4.5 on glass.
export const colors = {
  text: "#1C1C1E",
  body: "#3C3C43",
  muted: "#55555A",
  page: "#E8E8ED",
  white: "#FFFFFF",
  black: "#000000",
  accent: "#007AFF",
  accentDeep: "#0058BD",
  accentTint: "rgba(0,122,255,0.12)",
  indigo: "#4B49C4",
  danger: "#FF3B30",
  dangerDeep: "#B81D13",
  dangerTint: "rgba(255,59,48,0.12)",
  amber: "#FFB340",
  torch: "#FFD700",
  glass: "rgba(255,255,255,0.84)",
  glassEdge: "rgba(255,255,255,0.35)",
  card: "rgba(255,255,255,0.65)",
  raised: "rgba(255,255,255,0.95)",
  track: "rgba(120,120,128,0.18)",
  rail: "rgba(120,120,128,0.4)",
  backing: "rgba(0,0,0,0.62)",
  toast: "rgba(0,0,0,0.85)",
  shade: "rgba(0,0,0,0.45)",
  halo: "rgba(255,255,255,0.7)",
  gridLine: "rgba(0,0,0,0.75)",
};

export const hintTones = {
  moving: { fill: "#EFF6FF", text: "#1E40AF" },
  placing: { fill: "#F0FDF4", text: "#166534" },
  locked: { fill: "#FEF3C7", text: "#92400E" },
};

export const inks = { graphite: "#1C1C1E", red: "#E0180C", blue: "#0057E7", white: "#FFFFFF" };

export const radii = { hint: 8, segment: 9, action: 10, badge: 12, button: 14, tile: 18, glass: 20, pill: 25 };

export const shadows = {
  glass: "0 6px 20px rgba(0,0,0,0.2)",
  thumb: "0 1px 4px rgba(0,0,0,0.35)",
  glow: "0 0 8px rgba(0,122,255,0.45)",
};

const font = (size, fontWeight, color) => ({ fontSize: pt(size), fontWeight, color });

export const type = {
  largeTitle: font(32, "700", colors.text),
  title: font(20, "700", colors.text),
  heading: font(18, "800", colors.text),
  body: font(15, "400", colors.body),
  button: font(15, "700", colors.text),
  toast: font(14, "600", colors.white),
  caption: font(13, "600", colors.muted),
  control: font(12, "600", colors.text),
  tool: font(10, "700", colors.body),
};

export const panelSpring = { damping: 20, stiffness: 300, mass: 1, overshootClamping: true };
