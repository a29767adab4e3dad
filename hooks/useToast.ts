import { use } from "react";

import { commonStrings } from "@/constants/strings/common";
import { ToastControlsContext } from "@/contexts/ToastProvider";

import { useStrings } from "./useStrings";

export function useToast() {
  const { show, hide } = use(ToastControlsContext);
  const t = useStrings(commonStrings);
  const showUndo = (text: string, undo: () => void) => show(text, { label: t.undo, onPress: undo });
  return { show, showUndo, hide };
}
