import { useLearnerData } from "@/contexts/LearnerDataProvider";
import { useRecitationSystem } from "@/contexts/RecitationProvider";

/** Deletes everything. Resolves to false when it could not begin, and so left the learner's data alone. */
export function useReset() {
  const { reset } = useLearnerData();
  const { emptyCache } = useRecitationSystem();
  return async () => {
    // First, because it stops downloads that would refill the cache, and makes room on a full disk.
    await Promise.allSettled([emptyCache()]);
    const [{ status }] = await Promise.allSettled([reset()]);
    return status === "fulfilled";
  };
}
