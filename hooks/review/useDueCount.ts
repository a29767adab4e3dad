import { useSavedWords } from "@/hooks/review/useSavedWords";

export const useDueCount = () => useSavedWords().dueCount;
