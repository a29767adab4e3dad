import { isDeepStrictEqual } from "node:util";

import type { UnknownAction } from "@reduxjs/toolkit";
import fc from "fast-check";

import type { KeyValueStore } from "@/services/storage/keyValueStore";
import { createAppStore, type RootState, tablesReplaced } from "@/store";
import { ayahsMarkedRead, surahMarkedUnread } from "@/store/ayahsRead";
import { bookmarkAdded, bookmarkRemoved } from "@/store/bookmarks";
import { SHELF_B_MARKER } from "@/store/persistence/shelves";
import { learnerTables, type TableRows, toContent, toState } from "@/store/persistence/tableRows";
import { positionStored } from "@/store/positions";
import { preferencesChanged } from "@/store/preferences";
import { ratingUndone, wordRated } from "@/store/reviewEvents";
import { wordRemoved, wordSaved } from "@/store/savedWords";
import { sessionRecorded } from "@/store/sessions";
import type { TableName } from "@/store/tables";
import { createStandInStorage } from "@/test/standIns/storage";
import { launchData, learnerOf, NOW } from "@/test/support/learnerData";

const RUNS = Number(process.env.CRASH_RUNS ?? 100);

const small = learnerOf(2);
const backup = learnerOf(1);
const long = learnerOf(370);
// Two rows short of sealing a first or a second page.
const STARTS: TableRows[] = [
  {},
  small,
  { ...small, sessions: long.sessions.slice(0, 1098) },
  { ...small, reviewEvents: long.reviewEvents.slice(0, 1098) },
  { ...small, reviewEvents: long.reviewEvents.slice(0, 2098) },
];

const placeOf = (n: number) => ({ surah: 2, ayah: 1 + n, wordIndex: 0 });
const rating = ({ savedWords }: RootState, n: number) =>
  wordRated(savedWords[n] ?? small.savedWords[0], "familiar", NOW);

const ACTIONS = {
  rate: (state, n) => [rating(state, n)],
  rateThree: (state, n) => [rating(state, n), rating(state, n + 1), rating(state, n + 2)],
  rateAndUndo(state, n) {
    const rated = rating(state, n);
    return [rated, ratingUndone(rated.payload)];
  },
  practise: (_, n) =>
    [5, 10].map((wordsShown) => sessionRecorded({ ...small.sessions[0], id: `new${n}`, wordsShown })),
  save: (_, n) => [wordSaved(placeOf(n), "word", NOW)],
  unsave: (_, n) => [wordRemoved(placeOf(n))],
  bookmark: (_, n) => [bookmarkAdded(placeOf(n), NOW), bookmarkRemoved(placeOf(n + 1))],
  read: (_, n) => [
    ayahsMarkedRead([placeOf(n)], NOW),
    positionStored({ mode: "reader", ...placeOf(n), source: "surah:2" }, NOW),
  ],
  unread: () => [surahMarkedUnread(2)],
  prefer: (_, n) => [preferencesChanged({ defaultWpm: 40 + n })],
} satisfies Record<string, (state: RootState, n: number) => UnknownAction[]>;

const WHOLESALE = ["restore", "undoRestore", "reset"] as const;
type Step = keyof typeof ACTIONS | (typeof WHOLESALE)[number] | "wait" | "kill";

/** A fault strikes before or after its operation takes effect, and may end the app. */
interface Fault {
  afterOperations: number;
  /** Strikes sooner if a page is written, a moment that chance alone would seldom hit. */
  aimsAtPages: boolean;
  takesEffect: boolean;
  kills: boolean;
}

const rowsOf = (state: RootState): TableRows =>
  Object.fromEntries(learnerTables.map((table) => [table, toContent(table, state[table]).rows]));

const FRESH = rowsOf(createAppStore("en").getState());

/** One life of the app's storage. Once dead, it does nothing more. */
function faultyLife(disk: KeyValueStore, faults: Fault[]) {
  const life = { dead: false, spared: false, onWritten: (_key: string) => {} };
  async function attempt<Result>(operation: () => Promise<Result>, writesPage = false) {
    if (life.dead) throw new Error("The app is dead.");
    const next = life.spared ? undefined : faults[0];
    const strikes = next && (next.afterOperations-- === 0 || (writesPage && next.aimsAtPages));
    if (!strikes) return operation();
    const { takesEffect, kills } = faults.shift()!;
    life.dead = kills;
    if (takesEffect) await operation();
    throw new Error("Storage failed.");
  }
  const keyValues: KeyValueStore = {
    get: (key) => attempt(() => disk.get(key)),
    keys: () => attempt(() => disk.keys()),
    set: (key, value) =>
      attempt(() => {
        life.onWritten(key);
        return disk.set(key, value);
      }, key.includes(".")),
    async remove(keys) {
      for (const key of keys) await attempt(() => disk.remove([key]));
    },
  };
  return Object.assign(life, { keyValues });
}

/** Launches until one launch succeeds, beside a model: a store that is never saved and never paged. */
async function launchBesideModel(storage: ReturnType<typeof createStandInStorage>, faults: Fault[]) {
  let life, data;
  do {
    life = faultyLife(storage.keyValues, faults);
    data = await launchData({ ...storage, keyValues: life.keyValues });
    await data.open();
  } while (life.dead || data.status.get().phase !== "ready");

  life.spared = true;
  const found = await data.readAll();
  life.spared = false;
  const model = createAppStore("en");
  for (const table of learnerTables) {
    model.dispatch(tablesReplaced({ [table]: toState(table, { rows: found[table]! }) }));
  }
  /** Every state that the tables have been in, and for each table the last one that reached the disk. */
  const history = [found];
  const written = new Map<string, number>();
  life.onWritten = (key) => written.set(key.split(":")[2], history.length - 1);
  return { life, data, model, found, history, written };
}

async function live(start: TableRows, steps: [Step, number][], faults: Fault[]) {
  const storage = createStandInStorage(start);
  let app = await launchBesideModel(storage, faults);
  let kept: TableRows | undefined;

  /** The next launch must find the replacement whole, or else each table at least as it was last written. */
  async function relaunch(replacement?: TableRows, isCertain = false) {
    const { life, history, written } = app;
    life.dead = true;
    app = await launchBesideModel(storage, faults);
    expect(app.data.status.get().damage).toBeNull();
    const { rows, sealed } = app.data.store.getState().reviewEvents;
    expect(Object.values(sealed.days).reduce((sum, [count]) => sum + count, rows.length)).toBe(
      app.found.reviewEvents!.length,
    );
    if (isCertain) expect(app.found).toEqual(replacement);
    if (isDeepStrictEqual(app.found, replacement)) return;
    const isIntact = (table: TableName) =>
      history
        .slice(written.get(table) ?? 0)
        .some((state) => isDeepStrictEqual(state[table], app.found[table]));
    expect(learnerTables.filter((table) => !isIntact(table))).toEqual([]);
  }

  async function replaceAll(step: (typeof WHOLESALE)[number]) {
    const { data, history } = app;
    const replacement = { restore: backup, undoRestore: kept, reset: FRESH }[step];
    const work = { restore: () => data.restore(backup), undoRestore: data.switchToKept, reset: data.reset }[
      step
    ];
    const usedB = storage.keyValues.values.has(SHELF_B_MARKER);
    const [{ status }] = await Promise.allSettled([work()]);
    await relaunch(replacement, status === "fulfilled");
    if (usedB !== storage.keyValues.values.has(SHELF_B_MARKER)) kept = history.at(-1);
  }

  for (const [step, n] of steps) {
    if (step === "wait") await app.data.save();
    else if (step === "kill" || app.life.dead) await relaunch();
    else if (step === "restore" || step === "undoRestore" || step === "reset") await replaceAll(step);
    else {
      for (const action of ACTIONS[step](app.model.getState(), n)) {
        app.model.dispatch(action);
        app.history.push(rowsOf(app.model.getState()));
        app.data.store.dispatch(action);
        // The next action lands at any point of the save that this one began.
        for (let tick = 0; tick < n * 2; tick++) await Promise.resolve();
      }
    }
  }

  // Whatever the app does not report as unsaved must be on the disk.
  await app.data.save();
  await relaunch(app.history.at(-1), !app.data.status.get().unsaved);
}

beforeAll(() => jest.useFakeTimers());

test(
  "whatever fails or dies, a relaunch finds every completed write, once",
  async () => {
    const step = fc.oneof(
      { weight: 12, arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as Step[]), "practise") },
      { weight: 3, arbitrary: fc.constantFrom<Step>("wait", "wait", "kill") },
      { weight: 1, arbitrary: fc.constantFrom<Step>(...WHOLESALE) },
    );
    const fault = fc.record({
      afterOperations: fc.nat(30),
      aimsAtPages: fc.boolean(),
      takesEffect: fc.boolean(),
      kills: fc.boolean(),
    });
    const property = fc.asyncProperty(
      fc.nat(STARTS.length - 1),
      fc.array(fc.tuple(step, fc.nat(7)), { minLength: 5, maxLength: 25 }),
      fc.array(fault, { maxLength: 12 }),
      (start, steps, faults) =>
        live(
          STARTS[start],
          steps,
          faults.map((each) => ({ ...each })),
        ),
    );
    await fc.assert(
      property.afterEach(() => jest.clearAllTimers()),
      { seed: 6236, numRuns: RUNS },
    );
  },
  120_000 + RUNS * 500,
);
