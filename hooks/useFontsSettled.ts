import { useEffect, useState } from "react";

import { loadFonts } from "@/services/fonts";

/** Whether the fonts have loaded or failed to. Loading begins during the first render, ahead of every effect. */
export function useFontsSettled() {
  const [loading] = useState(() => Promise.allSettled([loadFonts()]));
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => void loading.then(() => setIsSettled(true)), [loading]);
  return isSettled;
}
