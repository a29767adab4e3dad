import { expect } from "@/test/support/browser";
import { browserRows } from "@/test/support/browserData";
import { formatPlace } from "@/utils/quran/places";
import { surahAt } from "@/utils/quran/surahs";

export const ayah = (page, place: string) => page.getByTestId(`ayah-${place}`);

export const storedPlaces = async (page, table: "ayahsRead" | "positions" | "bookmarks") =>
  (await browserRows(page, table)).map(formatPlace);

/** Waits until the list has lain still with the ayah at its top, or as near to it as its ends allow. */
export async function expectAtTop(page, place: string) {
  await expect(ayah(page, place)).toBeInViewport();
  const gap = () =>
    ayah(page, place).evaluate(async (row) => {
      const list = row.closest("[data-testid=reader-list]");
      const distance = () => Math.round(row.getBoundingClientRect().top - list.getBoundingClientRect().top);
      const before = distance();
      await new Promise((resolve) => setTimeout(resolve, 250));
      if (distance() !== before) return Infinity;
      const isAtAnEnd = list.scrollTop === 0 || list.scrollHeight - list.clientHeight - list.scrollTop < 2;
      return isAtAnEnd && before > 0 ? 0 : Math.abs(before);
    });
  await expect.poll(gap, { message: `${place} is at the top` }).toBeLessThanOrEqual(2);
}

/** Waits until ayahs follow this one without a gap, to the foot of the list or the surah's end. */
export async function expectFilledUnder(page, place: string, listId = "reader-list") {
  const [surah, first] = place.split(":").map(Number);
  const isFilled = () =>
    page.getByTestId(listId).evaluate(
      (list, { surah, first, last }) => {
        const boxOf = (number) =>
          list.querySelector(`[data-testid="ayah-${surah}:${number}"]`)?.getBoundingClientRect();
        for (let number = first; number < last; number++) {
          const [box, next] = [boxOf(number), boxOf(number + 1)];
          if (box?.bottom >= list.getBoundingClientRect().bottom) return true;
          if (!box || !next || Math.abs(next.top - box.bottom) > 2) return false;
        }
        return true;
      },
      { surah, first, last: surahAt(surah).ayahCount },
    );
  await expect.poll(isFilled, { message: `the screen is filled under ${place}` }).toBe(true);
}

/** Turns the wheel until the ayah is at the top. */
export async function scrollDownTo(page, place: string) {
  const list = page.getByTestId("reader-list");
  await list.hover();
  await expect(async () => {
    const drawn = (await ayah(page, place).count()) > 0 && (await ayah(page, place).boundingBox());
    const distance = drawn ? Math.round(drawn.y - (await list.boundingBox()).y) : 400;
    await page.mouse.wheel(0, distance);
    expect(Math.abs(distance)).toBeLessThanOrEqual(1);
  }).toPass({ intervals: [300], timeout: 60_000 });
}
