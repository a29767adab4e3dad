const light = {
  page: "#FDFBF7",
  card: "#FAF7F2",
  sand: "#EDE6DA",
  /** Takes no quiet text. */
  selected: "#D8CDBE",
  /** Takes only the main text colour. */
  hero: "#C8C0B0",
  border: "#E7DED1",
  /** The edge of a field or an empty control, at 3:1 against the page. */
  outline: "#8F8578",
  text: "#1A1A1A",
  second: "#5A5248",
  quiet: "#6A6058",
  ink: "#2D2926",
  onInk: "#FDFBF7",
  lit: "#F9E79F",
  /** Never text: use bronze. */
  gold: "#C9A02A",
  bronze: "#7A5A1E",
  error: "#B3261E",
  success: "#2E6B34",
  bar: "#F5F0E8",
  barBorder: "#DED6CC",
  scrim: "rgba(23, 19, 15, 0.45)",
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  page: "#17130F",
  card: "#211C17",
  sand: "#332B23",
  selected: "#5D4D3F",
  hero: "#3A3028",
  border: "#40372F",
  outline: "#8A7D6E",
  text: "#F1E9DC",
  second: "#D8CCBA",
  quiet: "#C2B9AC",
  ink: "#F1E9DC",
  onInk: "#17130F",
  lit: "#5A4418",
  gold: "#D9B44A",
  bronze: "#D9B44A",
  error: "#F2938C",
  success: "#8CCB91",
  bar: "#1C1712",
  barBorder: "#3A3128",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const palettes = { light, dark };

export const CARD_SHADOW = "0 4px 14px rgba(93, 74, 55, 0.07)";
