import { useEffect, useState } from "react";

import { loadFonts } from "@/services/fonts";

export function useFontsSettled() {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => void loadFonts().then(() => setIsSettled(true)), []);
  return isSettled;
}
