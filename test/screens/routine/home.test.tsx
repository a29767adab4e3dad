import { fireEvent, screen } from "expo-router/testing-library";

import { press } from "@/test/screens/session/steps";
import { sessionAt, wordDueAt } from "@/test/support/learnerRows";
import { pass, renderApp } from "@/test/support/renderApp";
import { DAY_MS } from "@/utils/localDate";

import { MORNING, openAt } from "./learner";

test("Home shows the streak, and words as they fall due", async () => {
  await openAt("/", {
    sessions: [sessionAt(MORNING - 2 * DAY_MS), sessionAt(MORNING - DAY_MS)],
    savedWords: [wordDueAt("2:255:0", MORNING + 60_000)],
  });
  expect(screen.getByTestId("streak-count")).toHaveTextContent("2");
  expect(screen.getByTestId("due-count")).toHaveTextContent("0");
  expect(screen.queryByText("Due words")).toBeNull();
  await pass(60_000);
  expect(screen.getByTestId("due-count")).toHaveTextContent("1");
  expect(screen.getByText("Due words")).toBeOnTheScreen();
});

test.each([
  ["Word Recognition", "/session/setup?mode=recognition"],
  ["Guided Reading", "/session/setup?mode=guided"],
  ["Review", "/review"],
  ["Read", "/read"],
  ["Settings", "/settings"],
  [/Continue/, "/reader/112?ayah=3"],
])("%s opens %s", async (name, link) => {
  const position = { surah: 112, ayah: 3, wordIndex: 1, source: "surah:112" };
  const app = await openAt("/", {
    positions: [{ mode: "guided", ...position, updatedAt: new Date(MORNING).toISOString() }],
  });
  expect(screen.getByTestId("continue")).toHaveTextContent(/112:3/);
  // On iOS the Read tab is a button too.
  fireEvent.press(screen.getAllByRole("button", { name })[0]);
  await pass();
  expect(app.getPathnameWithParams()).toBe(link);
});

test("a declined invitation stays away, and changes no default", async () => {
  const app = await openAt("/");
  await press("No thanks");
  app.unmount();
  await renderApp("/", app.services);
  expect(screen.queryByText("Set up your routine")).toBeNull();
  expect(screen.getByText("About 10 min")).toBeOnTheScreen();
  expect(screen.getByText("From 1:1 to 2:38")).toBeOnTheScreen();
});

test("the set-up finds a pace, then takes a length and a place", async () => {
  const app = await openAt("/");
  await press(/Set up your routine/);
  await press("Begin reading");
  await pass(32_000);
  await press("I have finished");
  expect(screen.getByTestId("reading-rate")).toHaveTextContent("53");
  await press(/Use 55\swpm/);
  await press("Decrease daily length");
  await press("Next");
  await press("Juz 30", "radio");
  await press("Done");

  expect(app.getPathname()).toBe("/");
  expect(screen.queryByText("Set up your routine")).toBeNull();
  expect(screen.getByTestId("today-card")).toHaveTextContent(/About 5 min.*From 78:1 to/);
  expect(screen.getByTestId("streak-count")).toHaveTextContent("1");
  expect(app.rows("preferences")).toMatchObject([{ defaultWpm: 55, defaultDurationMin: 5 }]);
});
