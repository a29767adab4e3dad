import { fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Modal, Platform, View } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createStandInStorage } from "@/test/standIns/storage";
import { bookmarkAt } from "@/test/support/bookmarkRows";
import { bundledText } from "@/test/support/bundledText";
import { pass, renderApp, setAppState } from "@/test/support/renderApp";
import { storedRows } from "@/test/support/storedData";
import { createTestServices } from "@/test/support/testServices";
import { formatPlace, fromAyahIndex } from "@/utils/quran/places";

const ROW = 200;
const WINDOW = 700;
const throneVerse = bundledText.ayah({ surah: 2, ayah: 255 });

// Nothing is laid out under Jest. The list's cells are the views that have an index.
jest.mocked(View.prototype.measureLayout).mockImplementation(function (_, report) {
  report(0, 0, 390, this.props.index === undefined ? WINDOW : ROW);
});

// The library's own mock lacks this hook, which the light behind a measured word uses.
jest.requireMock("react-native-reanimated").useReducedMotion = () => false;

async function open(link: string, tables = {}) {
  const app = await renderApp(link, createTestServices({ storage: createStandInStorage(tables) }));
  await pass(500);
  await pass(500);
  const rows = (table) => storedRows(app.services.storage, table);
  return Object.assign(app, { rows, places: (table) => rows(table).map(formatPlace) });
}

async function fire(...event: Parameters<typeof fireEvent>) {
  fireEvent(...event);
  await pass(50);
}

const press = (name: string | RegExp) => fire(screen.getByRole("button", { name }), "press");
const typeNote = (note: string) => fire(screen.getByLabelText("Note"), "changeText", note);

describe("the Read tab", () => {
  test("lists surahs and juz with how much of each is read", async () => {
    const app = await open("/read", {
      ayahsRead: [{ surah: 2, ayah: 1, firstReadAt: new Date(0).toISOString() }],
    });
    expect(screen.getByRole("button", { name: /Al-Baqarah/ })).toHaveTextContent(/286.ayahs.*1% read/);
    await fire(screen.getByRole("radio", { name: "Juz" }), "press");
    await press("Juz 2");
    expect(app.getPathnameWithParams()).toBe("/reader/2?ayah=142");
  });

  test("search explains a missing place, and Enter opens the first result", async () => {
    const app = await open("/read");
    await fire(screen.getByTestId("search"), "changeText", "baqara 300");
    expect(screen.getByText("Al-Baqarah has 286 ayahs")).toBeOnTheScreen();
    await fire(screen.getByTestId("search"), "changeText", "٢:٢٥٥");
    await fire(screen.getByTestId("search"), "submitEditing");
    expect(screen.getByTestId("ayah-2:255")).toBeOnTheScreen();
    expect(app.places("positions")).toEqual(["2:255"]);
  });
});

describe("the Reader", () => {
  test.each(["115", "0", "abc", "2?ayah=0", "2?ayah=287", "2?ayah=1.5", "2?ayah=1&ayah=x"])(
    "/reader/%s says that there is no such place, and stores nothing",
    async (link) => {
      const app = await open(`/reader/${link}`);
      expect(screen.getByRole("button", { name: "Go to Home" })).toBeOnTheScreen();
      expect(app.rows("positions")).toEqual([]);
    },
  );

  test.each([
    [1, 0],
    [2, 1],
    [9, 0],
  ])("surah %i has %i basmala headings", async (surah, count) => {
    await open(`/reader/${surah}`);
    expect(screen.queryAllByTestId("basmala")).toHaveLength(count);
  });

  test.each([
    [2, 142, "Juz 2"],
    [2, 26, "Quarter of a hizb"],
    [7, 206, "Sajdah"],
  ])("%i:%i carries its sign: %s", async (surah, ayah, sign) => {
    await open(`/reader/${surah}?ayah=${ayah}`);
    expect(within(screen.getByTestId(`ayah-${surah}:${ayah}`)).getByText(sign)).toBeOnTheScreen();
  });

  test("scrolling marks what leaves the top and keeps the place; going to an ayah marks nothing", async () => {
    const app = await open("/reader/2");
    await fire(screen.getByTestId("reader-list"), "scroll", {
      nativeEvent: { contentOffset: { y: 2.5 * ROW } },
    });
    expect([app.places("ayahsRead"), app.places("positions")]).toEqual([["2:1", "2:2"], ["2:3"]]);

    await press("Reading settings");
    await press("Go to ayah");
    await fire(screen.getByLabelText(/^Ayah number/), "changeText", "300");
    await press("Go");
    expect(screen.getByText("Al-Baqarah has 286 ayahs")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      "Al-Baqarah has 286 ayahs",
      { queue: true },
    );
    // iOS freezes when two close together.
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 1 : 2);
    await fire(screen.getByLabelText(/^Ayah number/), "changeText", " ٢٠٠");
    await press("Go");
    expect([app.places("ayahsRead"), app.places("positions")]).toEqual([["2:1", "2:2"], ["2:200"]]);
  });

  test("the recitation goes on under a sheet, and pauses when the app is left", async () => {
    await open("/reader/103");
    await press("Play from 103:1");
    await press("Reading settings");
    await setAppState("blur");
    await fire(screen.getByText("Go to ayah"), "accessibilityEscape");
    expect(screen.getByRole("button", { name: "Pause recitation" })).toBeOnTheScreen();
    await setAppState("background");
    expect(screen.getByRole("button", { name: "Play recitation" })).toBeOnTheScreen();
  });

  test("a short surah is read after 3 s on screen, and time in the background does not count", async () => {
    const app = await open("/reader/108");
    await setAppState("background");
    await pass(10_000);
    expect(app.rows("ayahsRead")).toEqual([]);
    await setAppState("active");
    await pass(3100);
    expect(app.places("ayahsRead")).toEqual(["108:1", "108:2", "108:3"]);
  });

  test("a tapped word opens Word Lens, and is underlined once saved", async () => {
    await open("/reader/2?ayah=255");
    await fire(screen.getByTestId("word-2:255:2"), "press");
    expect(screen.getByTestId("lens-word")).toHaveTextContent(throneVerse.words[2]);
    await press("Save");
    const ayah = within(screen.getByTestId("ayah-2:255"));
    expect(ayah.getByTestId(/^underline-/)).toHaveProp("testID", "underline-word-2:255:2");
  });

  test("a screen reader gets the ayah as one sentence, with an action that lists its words", async () => {
    await open("/reader/2?ayah=255");
    const action = { nativeEvent: { actionName: "listWords" } };
    await fire(screen.getByLabelText(throneVerse.textFull), "accessibilityAction", action);
    const buttons = within(screen.getByLabelText("Words of 2:255")).getAllByRole("button");
    expect(buttons).toHaveLength(50);
    await fire(buttons[1], "press");
    expect(screen.getByTestId("lens-word")).toHaveTextContent(throneVerse.words[1]);
  });

  test.each([
    ["Word Recognition", "drill-word"],
    ["Guided Reading", "lit-word"],
  ])("%s starts from any ayah", async (mode, firstWord) => {
    await open("/reader/2?ayah=255");
    await press("More for 2:255");
    await press(mode);
    expect(screen.getByTestId(firstWord)).toHaveTextContent(throneVerse.words[0]);
  });

  test("a recitation starts at any ayah, and takes the place along", async () => {
    const app = await open("/reader/108");
    await press("Play from 108:2");
    expect(screen.getByText("Al-Kawthar 108:2")).toBeOnTheScreen();
    for (let second = 0; second < 5; second++) await pass(1000);
    expect(app.places("positions")).toEqual(["108:3"]);
  });
});

test("a lit word's turn redraws two words", async () => {
  await open("/session/guided?source=bookmark:2:255&wpm=60&audio=0");
  const drawn = () => screen.getAllByTestId(/^(word-|lit-word)/).map((word) => word.props);
  const before = drawn();
  await pass(1000);
  expect(drawn().filter((props) => !before.includes(props))).toHaveLength(2);
});

describe("bookmarks", () => {
  test("check 8: a long press on 2:255 lists a bookmark, and a swipe removes it", async () => {
    const reader = await open("/reader/2?ayah=255");
    await fire(screen.getByTestId("word-2:255:4"), "longPress");
    reader.unmount();

    await renderApp("/bookmarks", reader.services);
    expect(screen.getByTestId("bookmark-2:255")).toHaveTextContent(/^2:255Al-Baqarah/);
    fireGestureHandler(getByGestureTestId("swipe-2:255"), [{ translationX: -10 }, { translationX: -200 }]);
    await pass(0);
    expect(screen.getByText("No bookmarks yet")).toBeOnTheScreen();
    expect(reader.rows("bookmarks")).toEqual([]);
  });

  test.each(["/bookmarks", "/reader/2?ayah=255"])(
    "in %s, Undo brings one back with its note",
    async (link) => {
      const bookmarks = [bookmarkAt(2, 255, "Every night")];
      const app = await open(link, { bookmarks });
      await press("Remove bookmark 2:255");
      expect(app.rows("bookmarks")).toEqual([]);
      await press("Undo");
      expect(app.rows("bookmarks")).toEqual(bookmarks);
    },
  );

  test("a double tap on the icon keeps the note", async () => {
    const bookmarks = [bookmarkAt(2, 255, "Every night")];
    const app = await open("/reader/2?ayah=255", { bookmarks });
    for (const name of ["Remove bookmark 2:255", "Bookmark 2:255"]) await press(name);
    expect(app.rows("bookmarks")).toEqual(bookmarks);
  });

  test("a note takes 200 code points, and is not dropped without a question", async () => {
    const app = await open("/bookmarks", { bookmarks: [bookmarkAt(2, 255)] });
    await press("Edit note for 2:255");
    await typeNote("🌙".repeat(201));
    expect(screen.getByText("201 / 200. Shorten the note to save it.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    await typeNote("🌙".repeat(200));
    for (const name of ["Cancel", "Keep editing", "Save"]) await press(name);
    expect(app.rows("bookmarks")[0].note).toBe("🌙".repeat(200));
  });

  test("the 1,001st is refused, with the reason", async () => {
    const bookmarks = Array.from({ length: 1000 }, (_, index) => fromAyahIndex(index)).map(
      ({ surah, ayah }) => bookmarkAt(surah, ayah),
    );
    const app = await open("/reader/112", { bookmarks });
    await press("Bookmark 112:1");
    expect(screen.getByText(/You have 1,000 bookmarks/)).toBeOnTheScreen();
    expect(app.rows("bookmarks")).toHaveLength(1000);
  });
});
