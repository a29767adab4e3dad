import { formats } from "@/utils/format";

import { useStrings } from "./useStrings";

export const useFormat = () => useStrings(formats);
