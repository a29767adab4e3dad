import { createContext } from "react";

/** What to call once the first screen is mounted. */
export const LaunchContext = createContext(() => {});
