import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { wordDueAt } from "@/test/support/learnerRows";
import { press } from "@/test/screens/session/steps";
import { pass } from "@/test/support/renderApp";
import { DAY_MS, MINUTE_MS } from "@/utils/localDate";
import { atTashkeel } from "@/utils/quran/tashkeel";
import { expectFigures, NOON, openWith } from "./learner";

const [recent, overdue] = [wordDueAt("1:2:0", NOON - MINUTE_MS), wordDueAt("112:2:1", NOON - DAY_MS)];
const DRILL = "/session/recognition?source=surah:1&wpm=40";

const expectWord = (text: string) => expect(screen.getByTestId("review-word")).toHaveTextContent(text);

async function goTo(link: string) {
  act(() => router.replace(link));
  await pass(1);
}

async function openLens() {
  fireEvent.press(screen.getByTestId("drill-word"));
  await pass();
  await press("Word Lens");
}

test("check 5: saving a word from Word Lens makes one saved and one due", async () => {
  await openWith(DRILL);
  await openLens();
  await press("Save");
  await goTo("/progress");
  expectFigures({ saved: 1, due: 1 });
});

test("check 6: Familiar leaves nothing due, and the word returns in about a day", async () => {
  const app = await openWith("/progress", { savedWords: [recent] });
  expectFigures({ due: 1 });
  await press("Review");
  await press("Familiar");
  expect(screen.getByText("Nothing due — next review on 11 March 2027, 12:00 PM")).toBeOnTheScreen();
  await press("Done");
  expectFigures({ due: 0, saved: 1, streak: 1 });
  await pass(1000);
  expect((Date.parse(app.stored("savedWords")[0].dueAt) - NOON) / DAY_MS).toBeCloseTo(1);
});

test("check 7: saving the same word again leaves the count as it was", async () => {
  const app = await openWith(DRILL);
  await openLens();
  const save = screen.getByRole("button", { name: "Save" });
  // Both presses arrive before the button can turn into Unsave.
  act(() => [save, save].forEach((button) => fireEvent.press(button)));
  await goTo("/progress");
  expectFigures({ saved: 1 });
  await goTo(DRILL);
  await openLens();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  await pass(1000);
  expect(app.stored("savedWords")).toHaveLength(1);
});

test("the longest overdue word comes first, with its ayah behind a tap and each rating's wait", async () => {
  await openWith("/review", { savedWords: [recent, overdue] });
  expectWord(overdue.wordText);
  for (const text of ["1 of 2", "10 min", "1 day", "3 days"])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(/Eternal Refuge/)).toBeNull();

  await press("Show ayah");
  expect(screen.getByTestId("lit-word", { includeHiddenElements: true })).toHaveTextContent(overdue.wordText);
  expect(screen.getByText(/Eternal Refuge/)).toBeOnTheScreen();
});

test("rating a word silences its recitation and hides the next word's ayah and marks", async () => {
  const { services } = await openWith("/review", { savedWords: [recent, overdue] });
  await press(/Level 4/, "radio");
  expectWord(atTashkeel(overdue.wordText, 4));
  await press("Show full marks");
  expectWord(overdue.wordText);
  await press("Show ayah");
  await press("Play recitation");
  await pass(200);
  expect(services.audio.world.sounding.size).toBe(1);

  await press("Comfortable");
  expectWord(atTashkeel(recent.wordText, 4));
  expect(screen.getByRole("button", { name: "Show ayah" })).toBeOnTheScreen();
  expect(services.audio.world.sounding.size).toBe(0);
});

test("a double tap on a rating rates one word", async () => {
  const app = await openWith("/review", { savedWords: [recent, overdue] });
  await press("Familiar");
  await pass(350);
  await press("Familiar");
  await pass(1000);
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  expect(app.stored("reviewEvents")).toMatchObject([{ savedWordId: overdue.id, localDate: "2027-03-10" }]);
});

test("after Again and ten minutes on the same screen, the word comes back", async () => {
  await openWith("/review", { savedWords: [recent] });
  await press("Again");
  await pass(10 * MINUTE_MS - 1000);
  expect(screen.queryByTestId("review-word")).toBeNull();
  await pass(1000);
  expectWord(recent.wordText);
});

test("Undo takes the last rating back, also from the closing screen", async () => {
  const app = await openWith("/review", { savedWords: [recent] });
  await press("Comfortable");
  await press("Undo");
  await pass(1000);
  expect(screen.getByText("1 of 1")).toBeOnTheScreen();
  expect([app.stored("savedWords"), app.stored("reviewEvents")]).toEqual([[recent], []]);
});

test.each([
  ["en", [], "Save words from Word Lens"],
  ["en", [wordDueAt("1:2:0", NOON + 22 * DAY_MS)], "Nothing due — next review on 1 April 2027"],
  ["fr", [wordDueAt("1:2:0", NOON + 22 * DAY_MS)], "Rien à réviser — prochaine révision le 1er avril 2027"],
])("empty state %#, in %s", async (locale, savedWords, message) => {
  await openWith("/review", { savedWords }, { locale });
  expect(screen.getByText(message)).toBeOnTheScreen();
});
