import fc from "fast-check";

import { freshState } from "@/store";
import { isWordPlace } from "@/utils/quran/words";
import { openRun } from "@/utils/session/engine";
import { oneTimeSessionLink, parseSessionLink, sessionLink } from "@/utils/session/link";
import { formatSource, isLinkProblem, parseSource } from "@/utils/session/sourceText";

const { preferences } = freshState("en");
const parse = (query, position?, mode = "recognition") =>
  parseSessionLink(mode, Object.fromEntries(new URLSearchParams(query)), preferences, position);

test.each([
  ["", { source: { surah: 1 }, wpm: 120, minutes: 5, tashkeel: 1 }],
  ["wpm=abc&minutes=&tashkeel=x", { wpm: 120, minutes: 5, tashkeel: 1 }],
  ["wpm=9999&minutes=1e9&tashkeel=9", { wpm: 300, minutes: 60, tashkeel: 4 }],
  ["wpm=-3&minutes=0&tashkeel=0", { wpm: 40, minutes: 1, tashkeel: 1 }],
  ["source= Surah: 036 &wpm=60.4", { source: { surah: 36 }, wpm: 60 }],
  ["from=2:255", { source: { surah: 2 }, from: { surah: 2, ayah: 255, wordIndex: 0 } }],
  ["from=1:1:99", { from: { wordIndex: 3 } }],
  ["source=surah:115", { cause: "missing", kind: "surah" }],
  ["source=juz:0", { cause: "missing", kind: "juz" }],
  ["source=bookmark:2:0", { cause: "missing", kind: "ayah" }],
  ["source=surah:2&from=2:287", { cause: "missing", kind: "ayah" }],
  ["source=juz:2&from=2:141", { cause: "outsideSource" }],
  ["source=passage:2:5-2:1", { cause: "unreadable" }],
  ["source=surah:1.5", { cause: "unreadable" }],
  ["source=surah:%23", { cause: "unreadable" }],
  ["source=common:7", { cause: "unreadable" }],
])("the link ?%s", (query, expected) => expect(parse(query)).toMatchObject(expected));

test("only Guided Reading listens, and only a drill takes a word set", () => {
  expect(parse("audio=1", undefined, "guided").listen).toBe(true);
  expect(parse("audio=1").listen).toBe(false);
  expect(parse("source=saved", undefined, "guided")).toEqual({ cause: "wordSetNotGuided" });
});

test("a source beats the stored Position, which is used without one", () => {
  const from = { surah: 2, ayah: 150, wordIndex: 3 };
  expect(parse("", { ...from, source: "juz:2" })).toMatchObject({ source: { juz: 2 }, from });
  expect(parse("", { ...from, source: "juz:9" })).toMatchObject({ source: { surah: 2 }, from });
  expect(openRun(parse("source=juz:2", { ...from, source: "juz:2" })).place).toMatchObject({ ayah: 142 });
});

test.each([
  "surah:2",
  "juz:30",
  "bookmark:2:255",
  "passage:1:1-2:5",
  "saved",
  "common:300",
  "warmup:2:1-2:20",
])("%s is written as it is read", (text) => expect(formatSource(parseSource(text))).toBe(text));

test("a link keeps the very word to start at", () => {
  const choice = { source: { type: "juz", juz: 3 }, from: { surah: 2, ayah: 255, wordIndex: 7 } };
  expect(parse(sessionLink("recognition", choice).split("?")[1])).toMatchObject(choice);
});

test("a one-time link beats the Position it was made with, and resumes once that has moved", () => {
  const choice = { source: { type: "surah", surah: 2 }, from: { surah: 2, ayah: 20, wordIndex: 0 } };
  const before = {
    surah: 36,
    ayah: 5,
    wordIndex: 0,
    source: "surah:36",
    updatedAt: "2027-01-08T09:00:00.000Z",
  };
  const after = {
    surah: 2,
    ayah: 50,
    wordIndex: 3,
    source: "surah:2",
    updatedAt: "2027-01-08T10:00:00.000Z",
  };
  for (const position of [undefined, before]) {
    const query = oneTimeSessionLink("recognition", choice, position).split("?")[1];
    expect(parse(query, position)).toMatchObject(choice);
    expect(parse(query, after)).toMatchObject({ from: { surah: 2, ayah: 50, wordIndex: 3 } });
  }
});

test("any link gives a cause or a session that starts on a real word", () => {
  const numbers = fc
    .array(fc.integer({ min: -1, max: 120 }), { maxLength: 3 })
    .map((parts) => parts.join(":"));
  const source = fc
    .tuple(fc.constantFrom("surah", "juz", "bookmark"), numbers)
    .map((parts) => parts.join(":"));
  const params = fc.record(
    { source: fc.oneof(source, fc.string(), fc.array(source)), from: numbers, wpm: fc.string() },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(params, (given) => {
      const plan = parseSessionLink("guided", given, preferences, undefined);
      expect(isLinkProblem(plan) || (isWordPlace(openRun(plan).place) && plan.wpm >= 40)).toBe(true);
    }),
    { seed: 3, numRuns: 2000 },
  );
});
