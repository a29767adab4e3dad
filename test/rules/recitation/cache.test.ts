import { juzSpan } from "@/utils/quran/juz";
import { surahSpan } from "@/utils/quran/surahs";

import { createRig, wait } from "./rig";

const MB = 1_000_000;
const clip = (ayah: number) => ({ reciter: "alafasy", surah: 2, ayah }) as const;
const paths = (...ayahs: number[]) => ayahs.map((ayah) => `alafasy-00200${ayah}.mp3`);

beforeEach(() => jest.useFakeTimers());

async function storeInTurn(rig: ReturnType<typeof createRig>, ...ayahs: number[]) {
  for (const ayah of ayahs) {
    await rig.cache.store(clip(ayah));
    await wait(100);
  }
}

describe("the cache", () => {
  test("past 300 MB the least recently used files go", async () => {
    const rig = createRig();
    rig.world.clipBytes = 100 * MB;
    await storeInTurn(rig, 1, 2, 3);
    expect(rig.cached()).toEqual(paths(1, 2, 3));
    rig.play(2, 1);
    await wait(5000);
    await storeInTurn(rig, 4);
    expect(rig.cached()).toEqual(paths(1, 3, 4));
  });

  test("what is playing is never evicted", async () => {
    const rig = createRig();
    rig.world.clipBytes = 100 * MB;
    await storeInTurn(rig, 1);
    rig.play(2, 1);
    await wait(100);
    await storeInTurn(rig, 2, 3, 4);
    expect(rig.cached()).toEqual(paths(1, 3, 4));
  });

  test("a file that the system deleted is fetched again", async () => {
    const rig = createRig();
    await storeInTurn(rig, 1);
    rig.world.disk.clear();
    const { events } = rig.play(2, 1);
    await wait(4100);
    expect([events, rig.cached()]).toEqual([["ended"], paths(1)]);
  });

  test("entries without a file and files without an entry are dropped", async () => {
    const rig = createRig();
    await storeInTurn(rig, 1, 2);
    rig.world.disk.delete(paths(1)[0]);
    rig.world.disk.set(`${paths(3)[0]}.1.part`, 5);
    await rig.cache.reconcile();
    expect(rig.cached()).toEqual(paths(2));
  });

  test("two callers share one download, and each reciter has its own file", async () => {
    const rig = createRig();
    await Promise.all(
      [clip(1), clip(1), { ...clip(1), reciter: "husary" as const }].map((one) => rig.cache.store(one)),
    );
    expect(rig.world.downloads).toHaveLength(2);
    expect(rig.cached()).toEqual(["alafasy-002001.mp3", "husary-002001.mp3"]);
  });

  test("emptying it also stops what would fill it again", async () => {
    const rig = createRig();
    await storeInTurn(rig, 1);
    rig.world.host = "stalled";
    void rig.downloader.start(surahSpan(2), "alafasy");
    await wait(100);
    rig.world.host = "up";
    await rig.emptyCache();
    await wait(60_000);
    expect([rig.cached(), rig.downloader.latest()]).toEqual([[], null]);
  });
});

describe("downloading a passage", () => {
  test("a juz comes with one basmala, and a second download fetches only what is missing", async () => {
    const rig = createRig();
    await rig.downloader.start(juzSpan(30), "alafasy");
    expect(rig.cached()).toHaveLength(564 + 1);

    rig.world.disk.delete("alafasy-112002.mp3");
    rig.world.downloads.length = 0;
    await rig.downloader.start(juzSpan(30), "alafasy");
    expect([rig.world.downloads, rig.downloader.latest()]).toEqual([["112002.mp3"], null]);
  });

  test("it does not push out its own older files", async () => {
    const rig = createRig();
    rig.world.clipBytes = 60 * MB;
    await rig.cache.store({ reciter: "alafasy", surah: 112, ayah: 4 });
    await wait(100);
    await storeInTurn(rig, 1, 2, 3, 4);
    await rig.downloader.start(surahSpan(112), "alafasy");
    expect(rig.cached().filter((path) => path.includes("-112"))).toHaveLength(4);
  });

  test("it stops early once the files show that the passage cannot fit", async () => {
    const rig = createRig();
    rig.world.clipBytes = 2 * MB;
    await rig.downloader.start(surahSpan(2), "alafasy");
    expect(rig.downloader.latest()?.status).toBe("overCap");
    expect(rig.cached().length).toBeLessThan(20);
  });

  test.each([
    ["diskFull", { freeBytes: MB }],
    ["unreachable", { host: "gone" }],
  ])("it names the cause: %s", async (status, world) => {
    const rig = createRig();
    Object.assign(rig.world, world);
    await rig.downloader.start(surahSpan(2), "alafasy");
    expect([rig.downloader.latest()?.status, rig.cached()]).toEqual([status, []]);
  });
});
