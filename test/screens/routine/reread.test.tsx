import { fireEvent, screen } from "expo-router/testing-library";

import { press, textOf } from "@/test/screens/session/steps";
import { pass, setAppState } from "@/test/support/renderApp";

import { openAt } from "./learner";

/** Its first passage is 78:1–17, of 54 words. */
const AT_JUZ_30 = { routine: { nextPlace: { surah: 78, ayah: 1 } } };
const AIM = /measured recitation, not speed/;

async function finishAfter(seconds: number) {
  await pass(seconds * 1000);
  await press("I have finished");
  await pass(1000);
}

test("three readings are shown side by side, and only the first is charted", async () => {
  const app = await openAt("/routine/reread", AT_JUZ_30);
  expect(screen.getByText(AIM)).toBeOnTheScreen();
  await press("Begin reading");
  fireEvent.press(screen.getByTestId("word-78:3:3", { includeHiddenElements: true }));
  await finishAfter(90);
  await press("Play recitation");
  await pass(1000);
  expect(app.services.audio.world.played).toHaveLength(1);
  await press("Begin reading 2");
  await finishAfter(72);
  await press("Begin reading 3");
  await finishAfter(60);

  expect(screen.getByTestId("reading-1")).toHaveTextContent(/1:30.*36\swpm/);
  expect(screen.getByTestId("reading-2")).toHaveTextContent(/1:12.*45\swpm/);
  expect(screen.getByTestId("reading-3")).toHaveTextContent(/1:00.*54\swpm/);
  expect(app.rows("readingWeeks")).toEqual([{ monday: "2027-03-08", words: 54, ms: 90_000 }]);
  expect(app.rows("sessions").map(({ mode }) => mode)).toEqual(["selfTimed", "selfTimed", "selfTimed"]);

  expect(app.rows("savedWords")).toEqual([]);
  await press("Save");
  expect(app.rows("savedWords")).toMatchObject([{ surah: 78, ayah: 3, wordIndex: 3 }]);

  await press("Next passage");
  expect(textOf("reread-passage")).toMatch(/^An-Naba 78:18/);
  expect(screen.queryByText(AIM)).toBeNull();
});

test.each([
  [8, /too quick for reading aloud/],
  [3600, /left running/],
])("54 words in %i s are not kept", async (seconds, reason) => {
  const app = await openAt("/routine/reread", AT_JUZ_30);
  await press("Begin reading");
  await finishAfter(seconds);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Begin reading 1" })).toBeOnTheScreen();
  expect([...app.rows("sessions"), ...app.rows("readingWeeks")]).toEqual([]);
});

test("time away from the app does not count", async () => {
  await openAt("/routine/reread", AT_JUZ_30);
  await press("Begin reading");
  await pass(20_000);
  await setAppState("background");
  await pass(300_000);
  await setAppState("active");
  await pass(5000);
  await press("Resume");
  await finishAfter(40);
  expect(screen.getByTestId("reading-1")).toHaveTextContent(/1:00/);
});

test("a double tap at the end of a reading does not begin the next", async () => {
  await openAt("/routine/reread", AT_JUZ_30);
  await press("Begin reading");
  await pass(60_000);
  await press("I have finished");
  await press("Begin reading 2");
  expect(screen.getByTestId("reading-1")).toBeOnTheScreen();
});
