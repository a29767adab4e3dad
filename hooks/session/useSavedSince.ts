import { useAppSelector } from "@/hooks/useStore";
import { selectSavedWords } from "@/store/savedWords";

export function useSavedSince(startAt: string) {
  return useAppSelector(selectSavedWords).filter(({ createdAt }) => createdAt >= startAt);
}
