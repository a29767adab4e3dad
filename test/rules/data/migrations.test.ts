import { readFileSync } from "node:fs";

import { type Backup, readBackup } from "@/store/persistence/backupFile";
import { FORMAT_VERSION, migrateRows, type Migration } from "@/store/persistence/migrations";
import type { TableName } from "@/store/tables";
import { createMemoryStore, createStandInStorage, fileHolding } from "@/test/standIns/storage";
import { launchData } from "@/test/support/learnerData";

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

test.each(VERSIONS)("the backup and the storage of version %i open whole, and agree", async (version) => {
  const sample = (kind: string) => readFileSync(`test/samples/${kind}-v${version}.json`, "utf8");
  const backup = (await readBackup(fileHolding(sample("backup")))) as Backup;
  expect(backup).toHaveProperty("tables");
  for (const [table, rows] of Object.entries<object[]>(JSON.parse(sample("backup")).tables)) {
    expect(rows.length).toBeGreaterThan(0);
    expect(backup.tables[table as TableName]).toHaveLength(rows.length);
  }

  const stored = Object.entries(JSON.parse(sample("storage")));
  const keyValues = createMemoryStore(stored.map(([key, value]) => [key, JSON.stringify(value)]));
  const data = await launchData({ ...createStandInStorage(), keyValues });
  expect(await data.readAll()).toEqual(backup.tables);
  expect(data.store.getState().audioCache).toHaveLength(1);
  // Anything that did not open would have been copied aside, under a new key.
  expect(keyValues.values.size).toBe(stored.length);
});

test("rows pass through each later step in order, and through no earlier one", () => {
  const steps: Record<number, Migration> = {
    2: { bookmarks: ({ label, ...row }) => ({ ...row, note: label }) },
    3: { sessions: (row) => ({ ...row, audioLed: false }) },
    4: { bookmarks: (row) => ({ ...row, note: `${row.note}!` }) },
  };
  expect(migrateRows("bookmarks", [{ label: "a" }], 1, steps)).toEqual([{ note: "a!" }]);
  expect(migrateRows("bookmarks", [{ note: "a" }], 2, steps)).toEqual([{ note: "a!" }]);
  expect(migrateRows("bookmarks", [{ note: "a" }], 4, steps)).toEqual([{ note: "a" }]);
});
