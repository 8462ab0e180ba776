const LIGHT_PALETTE = {
  page: "#eeeef2",
  card: "#ffffff",
  border: "#d6d6de",
  track: "#dedee6",
  scrim: "#00000080",
  ripple: "#00000020",
  text: "#17171c",
  muted: "#666666",
  accent: "#8a1fd9",
  accentFill: "#9d26f0",
  accentTint: "#f3e6ff",
  onAccent: "#ffffff",
  hint: "#8a5a00",
  hintFill: "#f5a300",
  hintTint: "#fff2d4",
  correct: "#006b00",
  correctTint: "#dcf5dc",
  wrong: "#8f0c34",
  wrongTint: "#ffe2e9",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: "#09090b",
  card: "#1a1a1f",
  border: "#34343d",
  track: "#34343d",
  scrim: "#000000b0",
  ripple: "#ffffff28",
  text: "#f2f2f5",
  muted: "#999999",
  accent: "#c477ff",
  accentTint: "#2a1740",
  hint: "#e8a200",
  hintTint: "#2e2305",
  correct: "#7be07b",
  correctTint: "#10290f",
  wrong: "#ff7a9c",
  wrongTint: "#38101c",
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
