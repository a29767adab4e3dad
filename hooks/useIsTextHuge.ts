import { useWindowDimensions } from "react-native";

/** Text so large that one word can take the whole width of a row. */
export const useIsTextHuge = () => useWindowDimensions().fontScale > 1.4;
