import { bundledText } from "@/test/support/bundledText";
import { soundsOf } from "@/utils/timing/sounds";
import { wordTimer } from "@/utils/timing/wordShares";

const wordsOf = (surah: number, ayah: number) => bundledText.ayah({ surah, ayah }).words;

test("an even spread gives every word the same share", () => {
  expect(wordTimer(wordsOf(1, 1), "even", "alafasy")(6000)).toEqual([0.25, 0.25, 0.25, 0.25]);
});

test("by word length, every word of the Quran gets a share, and each ayah's add up to 1", () => {
  const faulty = bundledText.ayahs.filter(({ words }) => {
    const sharesIn = wordTimer(words, "wordLength", "alafasy");
    return [sharesIn(0), sharesIn(words.length * 3000)].some(
      (shares) => !shares.every((share) => share > 0) || Math.abs(shares.reduce((a, b) => a + b) - 1) > 1e-9,
    );
  });
  expect(faulty).toEqual([]);
});

test.each([
  [2, 1, 0, "spelledLetter"],
  [1, 7, 8, "maddaBeforeShadda"],
  [1, 2, 3, "longEndingAtAyahEnd"],
  [110, 1, 1, "maddaBeforeHamza"],
  [108, 1, 0, "maddaAtWordEnd"],
  [114, 1, 3, "doubledNasal"],
  [113, 2, 0, "nasalAtWordEnd"],
  [111, 1, 4, "nasalIntoWaw"],
  [2, 255, 6, "longEndingAtPause"],
])("%i:%i word %i has the sound %s", (surah, ayah, word, kind) => {
  expect(soundsOf(wordsOf(surah, ayah))[word]).toContain(kind);
});

test("a long recording holds a breath, but only in the tempo that was measured", () => {
  const words = wordsOf(5, 113);
  const measured = wordTimer(words, "wordLength", "alafasy");
  const lengthened = measured(26_000).filter((share, word) => share > measured(0)[word]);
  expect(lengthened).toHaveLength(1);
  expect(wordTimer(words, "wordLength", "husary")(26_000)).toEqual(measured(0));
});
