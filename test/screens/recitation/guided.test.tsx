import { act, fireEvent, screen, within } from "expo-router/testing-library";

import { createStandInStorage } from "@/test/standIns/storage";
import { pass, renderApp, setAppState } from "@/test/support/renderApp";
import { storedRows } from "@/test/support/storedData";
import { createTestServices } from "@/test/support/testServices";
import type { Preferences } from "@/types/preferences";
import { ayahFileName } from "@/utils/recitation/clips";

import { closeSheet, press } from "../session/steps";

const OFFLINE = "Recitation needs an internet connection";
const RETRYING = /Trying again/;

function install(preferences: Partial<Preferences> = {}) {
  const services = createTestServices({
    storage: createStandInStorage({ preferences }),
    recitationSource: { getAyahUri: (surah: number, ayah: number) => ayahFileName({ surah, ayah }) },
  });
  return {
    ...services.audio,
    storage: services.storage,
    open: (query: string) => renderApp(`/session/guided?${query}`, services),
    played: () => services.audio.world.played.map(({ uri }) => uri.slice(-10, -4)),
  };
}

/** In short steps, because one `act` holds back the renders that start the next sound. */
async function listen(ms: number) {
  for (let left = ms; left > 0; left -= 100) await pass(Math.min(100, left));
}

/** The lit word's place, such as "2:255:0". */
function lit() {
  const ayah = screen.queryAllByTestId(/^ayah-/).find((one) => within(one).queryByTestId("lit-word"));
  if (!ayah) return null;
  const index = within(ayah)
    .getAllByTestId(/^(word-|lit-word)/)
    .findIndex((word) => word.props.testID === "lit-word");
  return `${ayah.props.testID.slice("ayah-".length)}:${index}`;
}

const listenSwitch = () => screen.getByRole("switch", { name: "Listen along" });

describe("in silence", () => {
  test("each word is lit at the pace, and it ends in a Summary, a Session and read ayahs", async () => {
    const app = install();
    await app.open("source=surah:108&wpm=60");
    await listen(500);
    const seen = [];
    for (let turn = 0; turn < 10; turn++) {
      seen.push(lit());
      await pass(1000);
    }
    expect(seen.join(" ")).toBe(
      "108:1:0 108:1:1 108:1:2 108:2:0 108:2:1 108:2:2 108:3:0 108:3:1 108:3:2 108:3:3",
    );
    expect(screen.getByTestId("words-shown")).toHaveTextContent("10");
    expect(storedRows(app.storage, "sessions")).toMatchObject([
      { mode: "guided", wordsShown: 10, audioLed: false },
    ]);
    expect(storedRows(app.storage, "ayahsRead")).toHaveLength(3);
    expect(app.played()).toEqual([]);
  });

  test("a tap on a word pauses and opens Word Lens, and a relaunch resumes at the lit word", async () => {
    const app = install();
    const first = await app.open("source=surah:1&wpm=60");
    await listen(5500);
    fireEvent.press(screen.getByTestId("word-1:1:2"));
    await listen(2000);
    expect(screen.getByTestId("lens-word")).toBeOnTheScreen();
    await closeSheet();
    await listen(2000);
    expect(lit()).toBe("1:2:1");

    first.unmount();
    await app.open("");
    expect(lit()).toBe("1:2:1");
  });
});

describe("listening along", () => {
  test("check 10: offline with an uncached ayah, the message appears and highlighting continues", async () => {
    const app = install();
    app.setAirplaneMode(true);
    await app.open("source=surah:1&wpm=60&audio=1");
    await listen(500);
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
    expect(listenSwitch()).toBeDisabled();
    await listen(5000);
    expect([lit(), app.played().length]).toEqual(["1:2:1", 1]);

    await press("Pause");
    await press("Play");
    act(() => app.setAirplaneMode(false));
    expect(listenSwitch()).toBeEnabled();
    await listen(3500);
    expect(app.played()).toEqual(["001001", "001003"]);
  });

  test("15 s of silence bring a toast and one retry, then the message; Try again brings the sound back", async () => {
    const app = install();
    app.world.host = "stalled";
    await app.open("source=surah:1&audio=1");
    await pass(14_500);
    expect([lit(), screen.queryByText(RETRYING)]).toEqual([null, null]);
    await pass(1000);
    expect(screen.getByText(RETRYING)).toBeOnTheScreen();
    await pass(1500 + 14_700);
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
    expect([lit(), screen.queryByText(RETRYING)]).toEqual(["1:1:0", null]);

    app.world.host = "up";
    await press("Try again");
    await listen(200);
    expect([screen.queryByText(OFFLINE), app.world.sounding.size]).toEqual([null, 1]);
  });

  test.each([
    [1, "1:1:2", ["001001", "001002"]],
    [2, null, ["001001", "002001"]],
    [9, "9:1:5", ["009001", "009002"]],
  ])("surah %i from the top has the right basmala", async (surah, litMeanwhile, files) => {
    const app = install();
    await app.open(`source=surah:${surah}&audio=1`);
    await listen(2500);
    expect(lit()).toBe(litMeanwhile);
    await listen(2000);
    expect(app.played()).toEqual(files);
  });

  test("at half speed the highlight waits for the sound, and playback stops with the source", async () => {
    const app = install({ recitationSpeed: 0.5 });
    await app.open("source=surah:108&from=108:3&wpm=300&audio=1");
    expect(screen.getByText("approximate timing")).toBeOnTheScreen();
    await listen(3000);
    expect(lit()).toBe("108:3:1");
    await listen(6000);
    expect([app.played(), app.world.downloads, app.world.sounding.size]).toEqual([
      ["108003"],
      ["108003.mp3"],
      0,
    ]);
    expect(storedRows(app.storage, "sessions")).toMatchObject([{ wordsShown: 4, audioLed: true }]);
  });

  test("leaving the app lets go of the sound, and Play goes on from the same spot", async () => {
    const app = install();
    await app.open("source=surah:1&audio=1");
    await listen(2500);
    await setAppState("background");
    await setAppState("active");
    await listen(3000);
    expect([lit(), app.world.sounding.size]).toEqual(["1:1:2", 0]);
    await press("Play");
    expect(app.world.played[1].from).toBeCloseTo(2.5 / 4, 1);
  });

  test("repeats and Your turn: the basmala plays once, and the learner gets the reciter's time", async () => {
    const app = install();
    await app.open("source=surah:112&wpm=300&audio=1");
    await press("Reading settings");
    await press("Your turn", "switch");
    await press("Reading", "radio");
    await press("3 times", "radio");
    await closeSheet();
    app.world.played.length = 0;
    await press("Play");

    await listen(4000 + 4000 + 2500);
    expect(screen.getByText("Your turn: read it aloud · 1 of 3")).toBeOnTheScreen();
    expect([lit(), app.world.sounding.size]).toEqual(["112:1:2", 0]);
    await listen(1500 + 2 * 8000 + 1000);
    expect(app.played()).toEqual(["001001", "112001", "112001", "112001", "112002"]);
  });
});

test("a download is counted from the files, and a cached ayah plays offline after a relaunch", async () => {
  const app = install();
  const first = await app.open("source=surah:112");
  await press("Reading settings");
  await press("Offline", "radio");
  await press("Download this surah");
  await listen(200);
  expect(screen.getByText("4 of 4 ayahs offline")).toBeOnTheScreen();
  first.unmount();

  app.setAirplaneMode(true);
  app.world.disk.delete("alafasy-112002.mp3");
  await app.open("source=surah:112&from=112:2&wpm=60&audio=1");
  await listen(1000);
  expect(listenSwitch()).toBeDisabled();
  await listen(1500);
  expect(listenSwitch()).toBeEnabled();
  expect([...app.world.sounding]).toMatchObject([{ uri: "memory:alafasy-112003.mp3" }]);
  await press("Reading settings");
  await press("Offline", "radio");
  expect(screen.getByText("3 of 4 ayahs offline")).toBeOnTheScreen();
});

test("check 10 in Word Lens: the play button is disabled until the sheet is opened again", async () => {
  const app = install();
  app.setAirplaneMode(true);
  await app.open("source=surah:1");
  fireEvent.press(screen.getByTestId("lit-word"));
  await press("Play recitation");
  await listen(200);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Play recitation" })).toBeDisabled();

  await closeSheet();
  fireEvent.press(screen.getByTestId("lit-word"));
  expect(screen.getByRole("button", { name: "Play recitation" })).toBeEnabled();
});
