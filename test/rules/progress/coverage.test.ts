import fc from "fast-check";

import { coverageOf, type Share } from "@/utils/coverage";
import { juzOf } from "@/utils/quran/juz";
import { fromAyahIndex } from "@/utils/quran/places";

const everyAyah = Array.from({ length: 6236 }, (_, index) => fromAyahIndex(index));
const sumOf = (shares: Share[], field: "read" | "total") => shares.reduce((sum, one) => sum + one[field], 0);

test("juz and surahs each add up to 6,236, and to the ayahs read", () => {
  const stretch = fc
    .tuple(fc.nat(6235), fc.nat(1500))
    .map(([from, size]) => everyAyah.slice(from, from + size));
  fc.assert(
    fc.property(fc.array(stretch), fc.constantFrom(...everyAyah), (stretches, probe) => {
      const distinct = [...new Set(stretches.flat())];
      const { whole, juz, surahs } = coverageOf(stretches.flat());
      for (const parts of [[whole], juz, surahs]) {
        expect([sumOf(parts, "total"), sumOf(parts, "read")]).toEqual([6236, distinct.length]);
        expect(parts.map(({ percent }) => [percent === 0, percent === 100])).toEqual(
          parts.map(({ read, total }) => [read === 0, read === total]),
        );
      }
      expect(surahs[probe.surah - 1].read).toBe(distinct.filter(({ surah }) => surah === probe.surah).length);
      expect(juz[juzOf(probe) - 1].read).toBe(distinct.filter((one) => juzOf(one) === juzOf(probe)).length);
    }),
    { seed: 30, numRuns: 60 },
  );
});

test("one ayah is not 0%, and all but one is not 100%", () => {
  const percents = [0, 1, 3118, 6235, 6236].map(
    (count) => coverageOf(everyAyah.slice(0, count)).whole.percent,
  );
  expect(percents).toEqual([0, 1, 50, 99, 100]);
});

test("a juz or surah resumes at its first unread ayah, or at its start once it is read", () => {
  const { juz, surahs } = coverageOf([...everyAyah.slice(0, 150), { surah: 2, ayah: 145 }]);
  expect(surahs[1].resumeAt).toEqual({ surah: 2, ayah: 144 });
  expect(juz.slice(0, 3).map(({ resumeAt }) => resumeAt)).toEqual([
    { surah: 1, ayah: 1 },
    { surah: 2, ayah: 144 },
    { surah: 2, ayah: 253 },
  ]);
});
