import { createQuranText } from "@/services/quranText";
import { bundledText } from "@/test/support/bundledText";

test("the real loader gives every ayah in order", async () => {
  const text = await createQuranText().load();
  expect(JSON.stringify(text.ayahs) === JSON.stringify(bundledText.ayahs)).toBe(true);
});

test("the text is read once, however many ask for it", async () => {
  const read = jest.fn().mockResolvedValue(bundledText.ayahs);
  const loader = createQuranText(read);
  const [first, second] = await Promise.all([loader.load(), loader.load()]);
  expect(first === second && first === (await loader.load())).toBe(true);
  expect(read).toHaveBeenCalledTimes(1);
});

test("a failed load says so, and can be tried again", async () => {
  const read = jest.fn().mockRejectedValueOnce(new Error("offline")).mockResolvedValue(bundledText.ayahs);
  const loader = createQuranText(read);
  const failures: boolean[] = [];
  loader.subscribe(() => failures.push(loader.getState().failed));
  expect(await loader.load()).toBeUndefined();
  expect((await loader.load()).ayahs).toHaveLength(6236);
  expect(failures).toEqual([true, false, false]);
});
