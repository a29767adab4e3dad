import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { systemClock } from "@/services/clock";
import { encodeBackup } from "@/store/persistence/backupFile";
import { createStandInStorage, failing, fileHolding, type StandInStorage } from "@/test/standIns/storage";
import { learnerOf, NOW } from "@/test/support/learnerData";
import { pass, renderApp, setAppState, TAB_ROLE } from "@/test/support/renderApp";
import { rewriteStored, storedRows } from "@/test/support/storedData";
import { createTestServices } from "@/test/support/testServices";

const here = learnerOf(3);
const inFile = learnerOf(30);

let storage: StandInStorage;
beforeEach(() => {
  storage = createStandInStorage(here);
});

const open = (link: string) => renderApp(link, createTestServices({ storage }));

async function press(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1)!);
  await pass();
}

test("a failed read says so, and Try again opens the link with the data whole", async () => {
  storage.keyValues.before = failing("get", "sessions");
  await open("/progress");
  expect(screen.getByText("Your data could not be read")).toBeOnTheScreen();
  storage.keyValues.before = undefined;
  await press("Try again");
  expect(screen.getByTestId("session-count")).toHaveTextContent(/^9/);
});

test("a read that fails again says what can be done, and nothing is written", async () => {
  const before = new Map(storage.keyValues.values);
  storage.keyValues.before = failing("get", "sessions");
  await open("/");
  expect(screen.queryByText(/reinstall/)).toBeNull();
  await press("Try again");
  expect(screen.getByText(/restart your device.*reinstall Mahir/s)).toBeOnTheScreen();
  expect(storage.keyValues.values).toEqual(before);
});

test("a failed write shows as not saved until a retry works", async () => {
  await open("/settings");
  storage.keyValues.before = failing("set");
  fireEvent.press(screen.getByRole("radio", { name: "Dark" }));
  await pass();
  expect(screen.getByText("Latest changes not saved")).toBeOnTheScreen();
  storage.keyValues.before = undefined;
  await pass(5_000);
  expect(screen.queryByText("Latest changes not saved")).toBeNull();
  expect(storedRows(storage, "preferences")).toMatchObject([{ theme: "dark" }]);
});

test("data of a newer version asks for an update", async () => {
  rewriteStored(storage, "sessions", () => '{"version":99}');
  await open("/");
  expect(screen.getByText("Update Mahir to continue")).toBeOnTheScreen();
});

test.each([
  ["while Home stands still", "/", () => pass(10_000)],
  ["on leaving the app", "/settings", () => setAppState("background")],
])("the snapshot taken %s is offered when a table is damaged", async (_, link, idle) => {
  const app = await open(link);
  expect(storage.snapshots.values.size).toBe(0);
  await idle();
  await pass();
  app.unmount();

  rewriteStored(storage, "savedWords", () => "?");
  await open("/progress");
  expect(screen.getByText(/Affected: saved words/)).toBeOnTheScreen();
  await press("Recover from the snapshot");
  expect(screen.queryByText(/Affected/)).toBeNull();
  expect(screen.getByTestId("saved-count")).toHaveTextContent(/^4/);
});

describe("an error while drawing leads back Home", () => {
  const throwing = () => {
    throw new Error("Cannot draw");
  };
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function expectWayHome(broken: jest.SpyInstance) {
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    broken.mockRestore();
    await press("Go to Home");
    expect(screen.getByRole(TAB_ROLE, { name: "Home", selected: true })).toBeOnTheScreen();
  }

  test.each(["/progress", "/review"])("from %s", async (link) => {
    const { services } = await renderApp("/", createTestServices({ storage, clock: { ...systemClock } }));
    const broken = jest.spyOn(services.clock, "now").mockImplementation(throwing);
    await act(async () => router.navigate(link));
    await expectWayHome(broken);
  });

  test("from the root layout", async () => {
    const services = Object.defineProperty(createTestServices(), "storage", { get: () => storage });
    const broken = jest.spyOn(services, "storage", "get").mockImplementation(throwing);
    await renderApp("/settings", services);
    await expectWayHome(broken);
  });
});

test("Save a backup hands over one dated file, and Settings shows its date", async () => {
  await open("/settings");
  jest.setSystemTime(NOW);
  await press(/Save a backup/);
  const [{ name, text }, ...others] = storage.backupFiles.handedOver;
  expect([name, JSON.parse(text).tables, others]).toEqual(["mahir-backup-2027-03-10.json", here, []]);
  expect(screen.getByText("Last backup: 10 March 2027")).toBeOnTheScreen();
});

test("Restore compares, replaces on confirmation, and can be undone after a relaunch", async () => {
  storage.backupFiles.chosen = fileHolding(encodeBackup(inFile, NOW));
  const app = await open("/settings");
  await press(/^Restore/);
  expect(screen.getByLabelText("Sessions. Here, 9. Backup, 90.")).toBeOnTheScreen();
  expect(storedRows(storage, "sessions")).toEqual(here.sessions);
  await press("Replace my data");
  expect(screen.getByTestId("backup-restored")).toBeOnTheScreen();
  expect(storedRows(storage, "reviewEvents")).toEqual(inFile.reviewEvents);
  app.unmount();

  await open("/settings");
  await press(/Undo restore/);
  await press("Undo restore");
  expect(storedRows(storage, "reviewEvents")).toEqual(here.reviewEvents);
});

describe("a confirmed restore", () => {
  async function chooseBackup() {
    storage.backupFiles.chosen = fileHolding(encodeBackup(inFile, NOW));
    const app = await open("/");
    await press("Settings");
    await pass(500);
    await press(/^Restore/);
    return app;
  }

  test("covers the app, and tells its outcome even if Settings was left", async () => {
    await chooseBackup();
    const { set } = storage.keyValues;
    storage.keyValues.set = (key, value) =>
      new Promise((resolve) => setTimeout(resolve, 10)).then(() => set(key, value));
    await press("Replace my data");
    await act(async () => router.back());
    expect(screen.getByText(/Putting your data in place/)).toBeOnTheScreen();
    expect(screen.queryAllByRole("button")).toEqual([]);
    await pass(1000);
    expect(screen.getByText("Your backup is restored.")).toBeOnTheScreen();
    expect(screen.queryByText(/Putting your data in place/)).toBeNull();
  });

  test("changes nothing when the text, which checks its words, does not load", async () => {
    const { services } = await chooseBackup();
    jest.spyOn(services.quranText, "load").mockResolvedValueOnce(undefined);
    await press("Replace my data");
    expect(screen.getByText(/Nothing was restored/)).toBeOnTheScreen();
    expect(storedRows(storage, "savedWords")).toEqual(here.savedWords);
  });
});

test("a cut-off file is refused with its cause, and changes nothing", async () => {
  const before = new Map(storage.keyValues.values);
  storage.backupFiles.chosen = fileHolding(encodeBackup(inFile, NOW).slice(0, 999));
  await open("/settings");
  await press(/^Restore/);
  expect(screen.getByText(/cut off/)).toBeOnTheScreen();
  expect(storage.keyValues.values).toEqual(before);
});
