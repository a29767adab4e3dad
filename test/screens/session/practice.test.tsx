import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { createStandInStorage } from "@/test/standIns/storage";
import { bundledText } from "@/test/support/bundledText";
import { ANY_HARAKAH, drillWords } from "@/test/support/drillWords";
import { pass, renderApp, setAppState } from "@/test/support/renderApp";
import { storedRows } from "@/test/support/storedData";
import { createTestServices } from "@/test/support/testServices";
import { juzSpan } from "@/utils/quran/juz";
import { surahSpan } from "@/utils/quran/surahs";
import { fromWordOffset } from "@/utils/quran/words";
import { firstSchedule } from "@/utils/schedule";

import { closeSheet, press, tapWord, textOf, watchWords } from "./steps";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const SETUP = "/session/setup?mode=recognition";
const DRILL = "/session/recognition?source=surah:1&wpm=60&minutes=1";
const FATIHAH = drillWords(surahSpan(1));
const createdAt = "2020-01-01T00:00:00.000Z";

const savedWordAt = (offset) => {
  const place = fromWordOffset(offset);
  return { id: `w${offset}`, ...place, wordText: bundledText.word(place), createdAt, ...firstSchedule(0) };
};

async function open(link, tables = {}) {
  const app = await renderApp(link, createTestServices({ storage: createStandInStorage(tables) }));
  return Object.assign(app, { rows: (table) => storedRows(app.services.storage, table) });
}

const slide = (label, value) =>
  fireEvent(screen.getByTestId(`slider-${label}`, { includeHiddenElements: true }), "valueChange", value);

async function openLens() {
  await tapWord();
  await press("Word Lens");
}

describe("Setup", () => {
  test("check 1: surah 1 at pace 60 shows a word each second and stores a Session", async () => {
    const app = await open(SETUP);
    slide("Pace", 60);
    slide("Duration", 1);
    expect(screen.getByText("29 words · 29 s at this pace")).toBeOnTheScreen();
    await press("Start");
    expect(await watchWords(29, 1000)).toEqual(FATIHAH);
    expect(["words-shown", "elapsed", "ayahs-covered"].map(textOf)).toEqual(["29", "0:29", "7"]);
    expect(app.rows("sessions")).toMatchObject([
      { mode: "recognition", wpm: 60, wordsShown: 29, sourceType: "surah", sourceRef: "1" },
    ]);
    expect(app.rows("preferences")).toMatchObject([{ defaultWpm: 60, defaultDurationMin: 1 }]);
    await press("Done");
    expect(app.getPathname()).toBe("/");
  });

  test("check 2: the pace stays at 40 or 300 beyond the slider's ends", async () => {
    await open(SETUP);
    slide("Pace", 900);
    expect(screen.getByText("300 wpm")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Increase pace" })).toBeDisabled();
    slide("Pace", -20);
    expect(screen.getByText("40 wpm")).toBeOnTheScreen();
  });

  test("check 3: level 4 shows no harakat", async () => {
    await open(SETUP);
    const previews = new Set();
    for (const level of [1, 2, 3, 4]) {
      await press(new RegExp(`^Level ${level}`), "radio");
      previews.add(textOf("tashkeel-preview"));
    }
    expect(previews.size).toBe(4);
    await press("Start");
    const words = await watchWords(29, 500);
    expect(words).toEqual(drillWords(surahSpan(1), 4));
    expect(words.join()).not.toMatch(ANY_HARAKAH);
  });

  test("check 9: juz 2 starts at 2:142, whatever Position is on offer", async () => {
    const position = { mode: "recognition", surah: 2, ayah: 200, wordIndex: 1, source: "juz:2" };
    await open(SETUP, { positions: [{ ...position, updatedAt: createdAt }] });
    expect(screen.getByText("Continue from 2:200")).toBeOnTheScreen();
    await press("Juz");
    await press("Juz 2");
    await press("Start");
    expect(textOf("drill-word")).toBe(drillWords(juzSpan(2))[0]);
    expect(screen.getByText("Al-Baqarah 2:142")).toBeOnTheScreen();
  });

  test("a surah is found by a loose spelling, and a bookmark is a source", async () => {
    await open(SETUP, { bookmarks: [{ id: "b", surah: 2, ayah: 255, note: "Throne", createdAt }] });
    await press("Surah");
    fireEvent.changeText(screen.getByLabelText("Surah name or number"), "yassine");
    fireEvent(screen.getByLabelText("Surah name or number"), "submitEditing");
    expect(screen.getByText("Starts at 36:1")).toBeOnTheScreen();
    await press("Bookmark");
    await press("Throne");
    await press("Start");
    expect(screen.getByText("Al-Baqarah 2:255")).toBeOnTheScreen();
  });

  test("a warm-up stores no Position and leads on to its passage", async () => {
    const app = await open(SETUP);
    await press("Warm up first", "switch");
    await press("Start");
    await pass(10_000);
    expect(textOf("words-shown")).toBe("20");
    expect(app.rows("positions")).toEqual([]);
    await press("Continue with the passage");
    expect(await watchWords(4, 500)).toEqual(FATIHAH.slice(0, 4));
  });
});

describe("Word Recognition", () => {
  test.each(["background", Platform.OS === "android" ? "blur" : "inactive"])(
    "check 12: after %s the drill is paused on the same word",
    async (state) => {
      await open(DRILL);
      await pass(2500);
      await setAppState(state);
      await pass(120_000);
      await setAppState("active");
      await pass(5000);
      expect(textOf("drill-word")).toBe(FATIHAH[2]);
      await press("Resume");
      expect(await watchWords(2, 1000)).toEqual(FATIHAH.slice(2, 4));
    },
  );

  test("the screen is kept awake only while it runs", async () => {
    await open(DRILL);
    const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
    await tapWord();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });

  test("while paused it steps, changes pace and tashkeel, and ends", async () => {
    const app = await open(DRILL);
    await tapWord();
    expect(screen.getByRole("button", { name: "Previous word" })).toBeDisabled();
    for (const name of ["Next word", "Next word", "Previous word", "Pace and tashkeel"]) await press(name);
    slide("Pace", 300);
    await press(/^Level 4/, "radio");
    await closeSheet();
    await press("Resume");
    expect(await watchWords(3, 200)).toEqual(drillWords(surahSpan(1), 4).slice(1, 4));
    await press("Pause");
    await press("End");
    expect(textOf("words-shown")).toBe("5");
    expect(screen.getByText(/under 5 seconds/)).toBeOnTheScreen();
    expect(app.rows("sessions")).toEqual([]);
  });

  test.each([
    ["Back", () => press("Back")],
    ["a link", () => act(async () => router.push("/bookmarks"))],
  ])("leaving by %s records the session and stops it", async (_, leave) => {
    const app = await open(DRILL);
    await pass(7500);
    await leave();
    await pass(20_000);
    expect(app.rows("sessions")).toMatchObject([{ wordsShown: 8 }]);
  });

  test("a drill of saved words shows each of them", async () => {
    await open("/session/recognition?source=saved&wpm=60", { savedWords: [0, 4, 28].map(savedWordAt) });
    expect((await watchWords(3, 1000)).sort()).toEqual([FATIHAH[0], FATIHAH[4], FATIHAH[28]].sort());
  });

  test.each([
    ["recognition?source=surah:115", /114 surahs/],
    ["recognition?source=surah:2&from=2:0", /Al-Baqarah has 286 ayahs/],
    ["recognition?source=surah:2&wpm=abc&minutes=0", "1:00 left"],
    ["recognition?source=saved", "No saved words yet"],
    ["setup?mode=guided&source=juz:31", /30 juz/],
  ])("the link %s says %s", async (link, wording) => {
    await open(`/session/${link}`);
    expect(screen.getByText(wording)).toBeOnTheScreen();
  });
});

describe("Word Lens", () => {
  test("check 4: it shows the fully vowelled word, lit in its ayah, and a play button", async () => {
    await open(`${DRILL}&tashkeel=4`);
    await pass(2500);
    await openLens();
    expect(["lens-word", "lit-word"].map(textOf)).toEqual([FATIHAH[2], FATIHAH[2]]);
    expect(screen.getByLabelText(bundledText.ayah({ surah: 1, ayah: 1 }).textFull)).toBeOnTheScreen();
    expect(screen.getByText(/In the name of Allah/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Play recitation" })).toBeEnabled();
  });

  test("the system's Back closes it, and the drill stays paused", async () => {
    await open(DRILL);
    await openLens();
    await closeSheet();
    await pass(5000);
    expect(screen.queryByTestId("lens-word")).toBeNull();
    expect(textOf("drill-word")).toBe(FATIHAH[0]);
  });

  test("a saved word, the Session and the Position survive a relaunch", async () => {
    const app = await open(DRILL);
    await pass(6500);
    await openLens();
    await press("Save");
    app.unmount();

    await renderApp("/session/recognition", app.services);
    expect(textOf("drill-word")).toBe(FATIHAH[6]);
    await openLens();
    const [saved] = app.rows("savedWords");
    await press("Unsave");
    expect(app.rows("savedWords")).toEqual([]);
    await press("Undo");
    expect(app.rows("savedWords")).toEqual([saved]);
    expect(app.rows("sessions")).toMatchObject([{ wordsShown: 7 }]);
  });

  test("check 7: a double tap on Save keeps the word once", async () => {
    const app = await open(DRILL);
    await openLens();
    const save = screen.getByRole("button", { name: "Save" });
    await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
    await pass();
    expect(app.rows("savedWords")).toHaveLength(1);
  });

  test("past 5,000 saved words it refuses, and says why", async () => {
    await open(DRILL, { savedWords: Array.from({ length: 5000 }, (_, index) => savedWordAt(index + 1)) });
    await openLens();
    await press("Save");
    expect(screen.getByText(/5,000 saved words/)).toBeOnTheScreen();
  });

  test("it counts a word's occurrences and leads to them", async () => {
    const app = await open(DRILL);
    await openLens();
    await press(/^Occurs 3 times/);
    await press("Hud 11:41");
    await press("Open in the Reader");
    expect(app.getPathnameWithParams()).toBe("/reader/11?ayah=41");
  });
});

describe("Summary", () => {
  test("it lists the words saved, and goes again or on to the next surah", async () => {
    const app = await open(DRILL);
    await openLens();
    await press("Save");
    await closeSheet();
    await press("Resume");
    await pass(29_000);
    expect(textOf("words-saved")).toBe("1");
    await press("Again");
    await pass(29_000);
    expect(textOf("words-saved")).toBe("0");
    expect(app.rows("sessions")).toHaveLength(2);
    await press("Continue with the next surah");
    expect(screen.getByText("Al-Baqarah 2:1")).toBeOnTheScreen();
  });

  test("the pace ladder changes nothing until its suggestion is taken", async () => {
    const app = await open("/session/recognition", { preferences: { defaultWpm: 110 } });
    await pass(20_000);
    await press("Too fast", "radio");
    expect(app.rows("preferences")).toMatchObject([{ defaultWpm: 110 }]);
    await press("Use 100 wpm");
    expect(app.rows("preferences")).toMatchObject([{ defaultWpm: 100 }]);
    await press("Again");
    expect(await watchWords(29, 600)).toEqual(FATIHAH);
  });
});
