import { fireEvent, screen } from "@testing-library/react-native";

import { openAt } from "@/test/screens/routine/learner";
import { pass } from "@/test/support/renderApp";

import { press } from "./steps";

const preferences = { ayahRepeats: "untilTimeUp", defaultWpm: 60, defaultDurationMin: 1 } as const;

test("Setup shows the remembered repeats, and forecasts with them", async () => {
  await openAt("/session/setup?mode=guided", { preferences });
  await pass(500);
  expect(screen.getByTestId("source")).toHaveTextContent(/Repeats 1:1 until time is up/);
  await press("5 times", "radio");
  expect(screen.getByTestId("source")).toHaveTextContent(/29 words, 5 times · 2.min 25.s.*about 1:4/);
});

test("a drill's forecast has no repeats", async () => {
  await openAt("/session/setup?mode=recognition", { preferences });
  expect(screen.getByTestId("source")).toHaveTextContent(/29 words · 29.s.*All of it fits/);
});

test("Listen along is one switch, also while the sheet is open", async () => {
  await openAt("/session/guided?source=surah:1&audio=1");
  await press("Reading settings");
  expect(screen.getAllByRole("switch", { name: "Listen along" })).toHaveLength(1);
});

test("one word is lit while Word Lens is open over Guided Reading", async () => {
  await openAt("/session/guided?source=surah:1&audio=0");
  await press("Pause");
  fireEvent.press(screen.getByTestId("word-1:1:2"));
  await pass(500);
  expect(screen.getByTestId("lens-word")).toBeOnTheScreen();
  expect(screen.getAllByTestId("lit-word", { includeHiddenElements: true })).toHaveLength(1);
});
