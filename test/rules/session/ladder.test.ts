import { nextRung } from "@/utils/session/pace";

test.each([
  [120, "tooFast", 110],
  [120, "aboutRight", 120],
  [120, "tooEasy", 125],
  [45, "tooFast", 40],
  [40, "tooFast", 40],
  [40, "tooEasy", 45],
  [62, "tooEasy", 65],
  [200, "tooEasy", 210],
  [295, "tooEasy", 300],
  [300, "tooEasy", 300],
])("%i wpm felt %s suggests %i", (wpm, feeling, suggested) => {
  expect(nextRung(wpm, feeling)).toBe(suggested);
});
