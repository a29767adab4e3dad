import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createStorageDevices } from "@/services/storage";
import { removeKeys } from "@/services/storage/keyValueStore";
import { launchData, learnerOf } from "@/test/support/learnerData";

// The phone's real devices, over the libraries' own in-memory mocks.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const storage = createStorageDevices();

test("snapshot files outlive AsyncStorage's database, and Reset empties both", async () => {
  const learner = learnerOf(30);
  const first = await launchData(storage);
  await first.restore(learner);
  await first.snapshot(() => true);
  await removeKeys(storage.keyValues);

  const second = await launchData(storage);
  await second.mendDamage();
  expect(await second.readAll()).toEqual(learner);
  await second.reset();
  expect([await storage.keyValues.keys(), await storage.snapshots?.keys()]).toEqual([[], []]);
});

test("a backup goes to the share sheet as a file, a chosen file is read, and clearing removes both", async () => {
  await storage.backupFiles.handOver("backup.json", "out");
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect([shared.name, await shared.text()]).toEqual(["backup.json", "out"]);

  const picked = new File(Paths.cache, "picked.txt");
  picked.write("in");
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: picked.uri, name: picked.name, lastModified: 0 }],
  });
  const chosen = await storage.backupFiles.choose();
  expect([chosen?.bytes, await chosen?.text()]).toEqual([2, "in"]);

  await storage.backupFiles.clear();
  expect(Paths.cache.list()).toEqual([]);
});
