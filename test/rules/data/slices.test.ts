import { type AppStore, createAppStore, tablesReplaced } from "@/store";
import {
  selectActiveDays,
  selectAveragePace,
  selectLatestPace,
  selectPaceByDay,
  selectRecentReviews,
  selectSessionCount,
} from "@/store/activity";
import { ayahsMarkedRead, surahMarkedUnread } from "@/store/ayahsRead";
import { bookmarkAdded, bookmarkNoted, bookmarkPutBack, bookmarkRemoved } from "@/store/bookmarks";
import { newKhatamBegun } from "@/store/khatams";
import {
  positionStored,
  selectLatestPosition,
  selectPosition,
  selectReaderPositions,
} from "@/store/positions";
import { ratingUndone, wordRated } from "@/store/reviewEvents";
import { wordPutBack, wordRemoved, wordSaved } from "@/store/savedWords";
import { sessionRecorded } from "@/store/sessions";
import { createStandInStorage } from "@/test/standIns/storage";
import { bundledText } from "@/test/support/bundledText";
import { launchData, learnerOf, NOW } from "@/test/support/learnerData";
import type { Position, Session } from "@/types/learner";
import { toInstant } from "@/utils/localDate";
import { fromAyahIndex } from "@/utils/quran/places";
import { fromWordOffset } from "@/utils/quran/words";

const place = { surah: 112, ayah: 1, wordIndex: 0 };
const saving = () => wordSaved(place, bundledText.word(place), NOW);
const sample = learnerOf(1);
const session = (fields: Partial<Session>) => sessionRecorded({ ...sample.sessions[0], ...fields });

let dispatch: AppStore["dispatch"];
let state: AppStore["getState"];
beforeEach(() => {
  ({ dispatch, getState: state } = createAppStore("en"));
});

test("check 7: saving the same word again leaves the count, and the word's schedule, the same", () => {
  dispatch(saving());
  const { payload } = dispatch(wordRated(state().savedWords[0], "familiar", NOW));
  dispatch(saving());
  expect(state().savedWords).toEqual([payload.after]);
});

test("a French phone starts with the French app and translation", () => {
  expect(createAppStore("fr").getState().preferences).toMatchObject({ language: "fr", transLang: "fr" });
});

test("a rating, a removed word and a removed bookmark can each be undone", () => {
  const word = dispatch(saving()).payload;
  const bookmark = dispatch(bookmarkAdded(place, NOW)).payload;
  const before = state();
  dispatch(ratingUndone(dispatch(wordRated(word, "again", NOW)).payload));
  dispatch(wordRemoved(place));
  dispatch(bookmarkRemoved(place));
  expect([...state().savedWords, ...state().bookmarks]).toEqual([]);
  dispatch(wordPutBack(word));
  dispatch(bookmarkPutBack(bookmark));
  expect(state()).toEqual(before);
});

test("removing a word keeps its reviews and their day", () => {
  dispatch(wordRated(dispatch(saving()).payload, "again", NOW));
  dispatch(wordRemoved(place));
  expect(selectRecentReviews(state())).toMatchObject([{ wordText: bundledText.word(place) }]);
  expect([...selectActiveDays(state())]).toEqual(["2027-03-10"]);
});

test("nothing is added past 5,000 words or 1,000 bookmarks", () => {
  const savedWords = Array.from({ length: 5000 }, (_, n) => ({
    ...sample.savedWords[0],
    ...fromWordOffset(n),
  }));
  const bookmarks = Array.from({ length: 1000 }, (_, n) => ({ ...sample.bookmarks[0], ...fromAyahIndex(n) }));
  dispatch(tablesReplaced({ savedWords, bookmarks }));
  dispatch(saving());
  dispatch(bookmarkAdded(place, NOW));
  expect([state().savedWords.length, state().bookmarks.length]).toEqual([5000, 1000]);
});

test("an ayah has one bookmark, whose note holds 200 code points", () => {
  dispatch(bookmarkAdded(place, NOW));
  dispatch(bookmarkNoted({ ...place, note: "🌙".repeat(201) }));
  dispatch(bookmarkAdded(place, NOW));
  expect(state().bookmarks).toMatchObject([{ note: "🌙".repeat(200) }]);
});

test("checkpoints of a session make one row", () => {
  dispatch(session({ wordsShown: 10 }));
  dispatch(session({ wordsShown: 20 }));
  expect(state().sessions.rows).toMatchObject([{ wordsShown: 20 }]);
});

test("pace is weighted by words, and leaves out audio-led and self-timed sessions", () => {
  dispatch(session({ id: "a", wpm: 100, wordsShown: 300 }));
  dispatch(session({ id: "b", wpm: 200, wordsShown: 100 }));
  dispatch(session({ id: "c", wpm: 44, audioLed: true }));
  dispatch(session({ id: "d", wpm: 50, mode: "selfTimed" }));
  expect([selectSessionCount(state()), selectAveragePace(state()), selectLatestPace(state())]).toEqual([
    4, 125, 200,
  ]);
});

test("a session without a word makes no active day", () => {
  dispatch(session({ wordsShown: 0 }));
  expect(selectActiveDays(state()).size).toBe(0);
});

test("sealing changes no figure", async () => {
  const { sessions } = learnerOf(800);
  dispatch(tablesReplaced({ sessions: { ...state().sessions, rows: sessions } }));
  const paged = (await launchData(createStandInStorage({ sessions }))).store.getState();
  expect(paged.sessions.sealed.pages).toBe(2);
  for (const select of [
    selectActiveDays,
    selectSessionCount,
    selectAveragePace,
    selectLatestPace,
    selectPaceByDay,
  ]) {
    expect(select(paged)).toEqual(select(state()));
  }
});

test("each mode keeps its position, and the Reader its last three surahs", () => {
  const visit = (mode: Position["mode"], surah: number) =>
    dispatch(positionStored({ ...place, mode, surah, source: `surah:${surah}` }, NOW));
  visit("guided", 36);
  for (const surah of [1, 2, 3, 2, 4]) visit("reader", surah);
  expect(selectReaderPositions(state()).map(({ surah }) => surah)).toEqual([4, 2, 3]);
  expect([selectLatestPosition(state())?.surah, selectPosition(state(), "guided")?.surah]).toEqual([4, 36]);
});

test("an ayah keeps its first reading, until its surah is marked unread or a new khatam begins", () => {
  dispatch(ayahsMarkedRead([place], NOW));
  dispatch(ayahsMarkedRead([place, { surah: 1, ayah: 1 }, { surah: 2, ayah: 1 }], NOW + 1));
  dispatch(surahMarkedUnread(2));
  expect(state().ayahsRead.map(({ firstReadAt }) => firstReadAt)).toEqual([NOW, NOW + 1].map(toInstant));
  dispatch(newKhatamBegun(state().ayahsRead));
  expect(state()).toMatchObject({
    ayahsRead: [],
    khatams: [{ startedAt: toInstant(NOW), finishedAt: toInstant(NOW + 1) }],
  });
});
