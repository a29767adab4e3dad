import fc from "fast-check";

import { followScroll } from "@/utils/guided/followScroll";

const length = (min: number, max: number) => fc.integer({ min, max });

test("after one move the lit word is in view, and the view then stays still", () => {
  const sizes = fc.record({
    top: length(0, 9000),
    height: length(150, 1200),
    ayahY: length(0, 5000),
    above: length(50, 4000),
    wordHeight: length(61, 147),
    below: length(0, 2000),
  });
  fc.assert(
    fc.property(sizes, ({ top, height, ayahY, above, wordHeight, below }) => {
      const ayah = { y: ayahY, height: above + wordHeight + below };
      const word = { y: ayahY + above, height: wordHeight };
      const y = followScroll({ y: top, height }, ayah, word)?.offset ?? top;
      expect(word.y).toBeGreaterThanOrEqual(y);
      expect(word.y + word.height).toBeLessThanOrEqual(y + height);
      expect(followScroll({ y, height }, ayah, word)).toBeNull();
    }),
    { seed: 282, numRuns: 1000 },
  );
});

test("an ayah that fits is shown whole, with its translation", () => {
  expect(followScroll({ y: 0, height: 600 }, { y: 400, height: 300 }, { y: 450, height: 86 })).toEqual({
    offset: 400,
    glide: true,
  });
});
