import { StyleSheet, type TextStyle } from "react-native";

import { palettes, type Tone } from "@/constants/colors";

import { usePalette } from "./usePalette";

const COLORS = Object.values(palettes).flatMap((palette) => Object.values(palette));
const byColor = StyleSheet.create(Object.fromEntries(COLORS.map((color) => [color, { color }])));

/** A tone as a ready-made text style. An inline colour would be parsed again for every piece of text. */
export const useTextTone = (tone: Tone): TextStyle => byColor[usePalette()[tone]];
