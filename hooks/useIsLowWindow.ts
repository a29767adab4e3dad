import { useWindowDimensions } from "react-native";

/** A phone on its side, where things fit beside each other but not under each other. */
export function useIsLowWindow() {
  const { width, height } = useWindowDimensions();
  return height < 500 && width > 520;
}
