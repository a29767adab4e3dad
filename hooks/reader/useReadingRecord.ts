import { useServices } from "@/contexts/ServicesContext";
import { useAppDispatch } from "@/hooks/useStore";
import { ayahsMarkedRead } from "@/store/ayahsRead";
import { positionStored } from "@/store/positions";
import { ayahsIn } from "@/utils/quran/places";
import { formatSource } from "@/utils/session/sourceText";

/** Stores where the learner is in a surah, and which of its ayahs they have read. */
export function useReadingRecord(surah: number) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const source = formatSource({ type: "surah", surah });
  const keepAs = (mode: "reader" | "glance") => (ayah: number) =>
    void dispatch(positionStored({ mode, surah, ayah, wordIndex: 0, source }, clock.now()));
  return {
    keepPlace: keepAs("reader"),
    keepGlance: keepAs("glance"),
    markRead(first: number, last: number) {
      const ayahs = ayahsIn({ first: { surah, ayah: first }, last: { surah, ayah: last } });
      dispatch(ayahsMarkedRead(ayahs, clock.now()));
    },
  };
}
