import { expect } from "@/test/support/browser";
import { browserRows } from "@/test/support/browserData";
import { formatPlace } from "@/utils/quran/places";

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
