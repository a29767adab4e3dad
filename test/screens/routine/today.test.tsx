import { screen } from "expo-router/testing-library";

import { press, textOf } from "@/test/screens/session/steps";
import { drillWords } from "@/test/support/drillWords";
import { wordDueAt } from "@/test/support/learnerRows";
import { pass, renderApp } from "@/test/support/renderApp";
import { DAY_MS, toInstant } from "@/utils/localDate";
import { surahSpan } from "@/utils/quran/surahs";

import { MORNING, openAt, passSeconds } from "./learner";

/** The last two surahs: 11 ayahs and 43 words, which take 21.5 s at the default pace. */
const NEAR_THE_END = { routine: { nextPlace: { surah: 113, ayah: 1 }, dailyMinutes: 5 } };
const WORDS = drillWords({ first: surahSpan(113).first, last: surahSpan(114).last });

const dueWords = (count: number) =>
  Array.from({ length: count }, (_, index) => wordDueAt(`2:255:${index}`, MORNING - DAY_MS));

async function rate(count: number) {
  for (let rated = 0; rated < count; rated++) {
    await press("Familiar");
    await pass(400);
  }
}

async function relaunch(app, link = "/", after = 0) {
  app.unmount();
  await pass();
  jest.setSystemTime(Date.now() + after);
  return renderApp(link, app.services);
}

test("one tap runs the due words, the drill and Guided Reading, then one Summary", async () => {
  const app = await openAt("/", { ...NEAR_THE_END, savedWords: dueWords(2) });
  await press("Start today’s practice");
  await rate(2);
  expect(textOf("drill-word")).toBe(WORDS[0]);
  await passSeconds(22);
  expect(screen.getByTestId("lit-word")).toBeOnTheScreen();
  await passSeconds(22);

  expect(textOf("words-shown")).toBe("86");
  expect(textOf("ayahs-covered")).toBe("11");
  expect(textOf("words-reviewed")).toBe("2");
  expect(screen.getByRole("radio", { name: "About right" })).toBeOnTheScreen();
  expect(app.rows("sessions")).toMatchObject([
    { mode: "recognition", sourceRef: "113:1-114:6", wordsShown: 43 },
    { mode: "guided", sourceRef: "113:1-114:6", wordsShown: 43 },
  ]);
  expect(app.rows("ayahsRead")).toHaveLength(11);

  await press("Done");
  expect(screen.getByTestId("today-card")).toHaveTextContent(/Done for today.*Next: Al-Fatihah 1:1/);
  await press("Practise more");
  expect(textOf("drill-word")).toBe(drillWords(surahSpan(1))[0]);
});

test("a backlog is capped, also when the review is left and resumed", async () => {
  const app = await openAt("/today", { ...NEAR_THE_END, savedWords: dueWords(40) });
  await rate(7);
  await relaunch(app, "/today");
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  await rate(3);
  expect(textOf("drill-word")).toBe(WORDS[0]);
  expect(app.rows("reviewEvents")).toHaveLength(10);
});

test("a practice that was ended resumes at its word after a relaunch, and counts that word once", async () => {
  const app = await openAt("/", NEAR_THE_END);
  await press("Start today’s practice");
  await pass(10_250);
  await press("Pause");
  await press("End");
  expect(app.getPathname()).toBe("/");

  await relaunch(app);
  await press("Resume today’s practice");
  expect(textOf("drill-word")).toBe(WORDS[20]);
  await passSeconds(35);
  expect(textOf("words-shown")).toBe("86");
});

test("the next day begins at the ayah in which Guided Reading was left", async () => {
  const app = await openAt("/today", NEAR_THE_END);
  await passSeconds(22 + 5);
  await relaunch(app, "/", DAY_MS);
  expect(screen.getByTestId("today-card")).toHaveTextContent(/From 113:3 to.*Start today’s practice/);
});

test("midnight does not interrupt a practice, and the new day then has its own", async () => {
  await openAt("/today", NEAR_THE_END, new Date(MORNING).setHours(23, 59, 50));
  await passSeconds(44);
  expect(textOf("words-shown")).toBe("86");
  await press("Done");
  expect(screen.getByTestId("today-card")).toHaveTextContent(/From 1:1 to.*Start today’s practice/);
});

test("each ayah is read once and in silence, whatever Guided Reading's own options are", async () => {
  const app = await openAt("/today", {
    ...NEAR_THE_END,
    preferences: { ayahRepeats: "untilTimeUp", listenAlong: true, yourTurn: true },
  });
  await passSeconds(44);
  expect(textOf("elapsed")).toBe("0:43");
  expect(app.services.audio.world.played).toEqual([]);
});

test("the practice moves Home's Continue, and leaves both modes' own places alone", async () => {
  const place = { surah: 18, ayah: 10, wordIndex: 0, source: "surah:18", updatedAt: toInstant(MORNING) };
  const positions = (["recognition", "guided"] as const).map((mode) => ({ mode, ...place }));
  const app = await openAt("/today", { ...NEAR_THE_END, positions });
  await passSeconds(22 + 5);
  await press("End");
  expect(screen.getByTestId("continue")).toHaveTextContent(/113:3/);
  expect(app.rows("positions").slice(1)).toEqual(positions);
});

test("the Summary does not ask about the pace when the reciter led", async () => {
  await openAt("/today", { routine: { nextPlace: { surah: 114, ayah: 5 } } });
  await passSeconds(5);
  await press("Listen along", "switch");
  await passSeconds(20);
  expect(screen.getByTestId("words-shown")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "About right" })).toBeNull();
});

describe("a khatam plan", () => {
  test.each([
    ["stopped and brought back", [/Stop the plan/, "Undo"], "Resume"],
    ["saved unchanged", [/Change the plan/, "Save the plan"], "Resume"],
    ["begun anew", [/Stop the plan/, "Begin the plan"], "Start"],
  ])("%s during a practice", async (_, presses, verb) => {
    await openAt("/today", { routine: { plan: { finishBy: "2028-01-01", dailyWords: 100 } } });
    await passSeconds(6);
    for (const name of ["Pause", "End", /Khatam plan/, ...presses, "Back"]) await press(name);
    expect(screen.getByTestId("today")).toHaveTextContent(new RegExp(`${verb} today’s practice`));
  });

  test("gives today's passage, and can be stopped and brought back", async () => {
    const app = await openAt("/");
    await press(/Khatam plan/);
    await press("1 year", "radio");
    expect(textOf("forecast")).toMatch(/March 2028/);
    await press("Begin the plan");
    expect(textOf("portion")).toBe("Al-Fatihah 1:1 – Al-Baqarah 2:18");

    await press(/Stop the plan/);
    expect(app.rows("routine")[0].plan).toBeNull();
    await press("Undo");
    expect(app.rows("routine")[0].plan).toEqual({ finishBy: "2028-03-08", dailyWords: 213 });
    await press("Back");
    expect(screen.getByText("From 1:1 to 2:18")).toBeOnTheScreen();
  });

  test("whose date has passed says so, and takes a new one", async () => {
    await openAt("/routine/plan", { routine: { plan: { finishBy: "2027-03-01", dailyWords: 300 } } });
    expect(screen.getByText(/The finishing date has passed/)).toBeOnTheScreen();
    await press(/Change the plan/);
    await press("30 days", "radio");
    await press("Save the plan");
    expect(screen.queryByText(/The finishing date has passed/)).toBeNull();
    expect(textOf("forecast")).toBe("8 April 2027");
  });
});
