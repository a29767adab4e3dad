import { fireEvent, screen } from "@testing-library/react-native";

import { firstAyahsRead, sessionAt, wordDueAt } from "@/test/support/learnerRows";
import { press } from "@/test/screens/session/steps";
import { pass, setAppState, TAB_ROLE } from "@/test/support/renderApp";
import { travelTo } from "@/test/support/timeZone";
import { DAY_MS, MINUTE_MS } from "@/utils/localDate";
import { expectFigures, NOON, openWith } from "./learner";

test("check 11: a session yesterday and a review today make a streak of 2", async () => {
  await openWith("/progress", {
    sessions: [sessionAt(NOON - DAY_MS)],
    savedWords: [wordDueAt("1:2:0", NOON)],
  });
  expectFigures({ streak: 1 });
  for (const name of ["Review", "Again", "Done"]) await press(name);
  expectFigures({ streak: 2 });
  expect(screen.getByLabelText("Practised this week: Tuesday, Wednesday")).toBeOnTheScreen();
  await press("Home", TAB_ROLE);
  expectFigures({ streak: 2 });
});

test("the due count and the streak change when their time comes, with no touch", async () => {
  const now = new Date(NOON).setHours(23, 58);
  const tables = { sessions: [sessionAt(NOON - DAY_MS)], savedWords: [wordDueAt("1:2:0", now + MINUTE_MS)] };
  await openWith("/progress", tables, { now });
  expectFigures({ streak: 1, due: 0 });
  await pass(MINUTE_MS);
  expectFigures({ streak: 1, due: 1 });
  await pass(MINUTE_MS);
  expectFigures({ streak: 0, due: 1 });
});

test("practice in Tokyo, then on the date before in Los Angeles, loses nothing and counts once", async () => {
  travelTo("Asia/Tokyo");
  const now = Date.parse("2027-06-10T08:00+09:00");
  const sessions = [sessionAt(now - DAY_MS), sessionAt(now)];
  await openWith("/progress", { sessions, savedWords: [wordDueAt("1:2:0", now)] }, { now });
  await setAppState("background");
  travelTo("America/Los_Angeles");
  await setAppState("active");
  expectFigures({ streak: 2 });
  for (const name of ["Review", "Familiar", "Done"]) await press(name);
  expectFigures({ streak: 2 });
});

test("the calendar marks practice days, month by month back to the first", async () => {
  await openWith("/progress/calendar", {
    sessions: [12, 11, 10, 1].map((ago) => sessionAt(NOON - ago * DAY_MS)),
  });
  expect(screen.getByText("3 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tuesday 9 March, Practised")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  await press("Previous month");
  expect(screen.getByText("3 days of practice")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

test("average pace is weighted by words, and leaves out sessions that the audio led", async () => {
  const sessions = [
    sessionAt(NOON - 2 * DAY_MS, { wpm: 60, wordsShown: 300 }),
    sessionAt(NOON - DAY_MS, { wpm: 100, wordsShown: 100, sourceType: "juz", sourceRef: "30" }),
    sessionAt(NOON, { wpm: 40, mode: "guided", audioLed: true }),
  ];
  await openWith("/progress", { sessions });
  expectFigures({ session: 3 });
  for (const text of ["70 wpm", "100 wpm"]) expect(screen.getByText(text)).toBeOnTheScreen();
  await press("Show as a list");
  expect(screen.getByText("60 wpm")).toBeOnTheScreen();
  await press("Session history");
  for (const text of ["Juz 30", "with recitation", "Guided Reading · 29 words · 29 s"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a word that falls due while Progress is hidden is counted on return", async () => {
  await openWith("/progress", { savedWords: [wordDueAt("1:2:0", NOON), wordDueAt("1:2:1", NOON)] });
  for (const name of ["Review", "Again"]) await press(name);
  await pass(1000);
  await press("Familiar");
  await pass(10 * MINUTE_MS);
  await press("Back");
  expectFigures({ due: 1 });
});

test.each([
  ["/progress", "Juz 2, 2% read"],
  ["/progress/khatam", /Al-Baqarah/],
])("on %s, %s opens the first unread ayah there", async (link, name) => {
  const app = await openWith(link, { ayahsRead: firstAyahsRead(150, NOON) });
  await press(name);
  expect(app.getPathnameWithParams()).toBe("/reader/2?ayah=144");
});

test("a complete khatam stays listed after a new one is begun", async () => {
  await openWith("/progress", { ayahsRead: firstAyahsRead(6236, NOON) });
  expectFigures({ read: 6236 });
  await press("Begin a new khatam");
  await press("Begin");
  expectFigures({ read: 0 });
  await press(/Finished khatams/);
  expect(screen.getByText("10 Mar 2027 – 10 Mar 2027")).toBeOnTheScreen();
});

test("saved words can be searched, opened in Word Lens, removed and put back", async () => {
  const savedWords = [wordDueAt("1:2:0", NOON), wordDueAt("112:2:1", NOON + DAY_MS)];
  const app = await openWith("/progress/words", { savedWords });
  fireEvent.changeText(screen.getByLabelText("Search saved words"), "ikhlas");
  await pass();
  await press(/^Remove/);
  expect(screen.getByText("No saved word matches")).toBeOnTheScreen();
  await press("Undo");
  await pass(1000);
  expect(app.stored("savedWords")).toEqual(savedWords);
  await press(/112:2/);
  expect(screen.getByTestId("lens-word")).toHaveTextContent(savedWords[1].wordText);
});

test("removing a word keeps its reviews and the streak", async () => {
  const word = wordDueAt("1:2:0", NOON);
  await openWith("/progress", { savedWords: [word] });
  for (const name of ["Review", "Familiar", "Done", "Saved words", /^Remove/, "Back"]) await press(name);
  expectFigures({ saved: 0, streak: 1 });
  await press("Recent reviews");
  for (const text of [word.wordText, "Familiar"]) expect(screen.getByText(text)).toBeOnTheScreen();
});
