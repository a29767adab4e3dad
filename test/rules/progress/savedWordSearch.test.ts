import { wordDueAt } from "@/test/support/learnerRows";
import { matchSavedWords } from "@/utils/search/savedWords";

const places = ["2:2:1", "2:3:4", "2:255:6", "36:2:1", "112:2:1"];
const words = places.map((place) => wordDueAt(place, 0));

test.each([
  ["nothing", "  ", places],
  ["everyday spelling", "الصلاة", ["2:3:4"]],
  ["a word pasted with its marks", words[0].wordText, ["2:2:1"]],
  ["a place", "2:255", ["2:255:6"]],
  ["a place in Arabic digits", "٢:٢٥٥", ["2:255:6"]],
  ["a surah", "yassine", ["36:2:1"]],
  ["a juz", "juz 30", ["112:2:1"]],
  ["signs", ".*(", []],
  ["10,000 letters", "ب".repeat(10_000), []],
])("searching saved words for %s", (_, typed, found) => {
  expect(matchSavedWords(words, typed).map(({ id }) => id)).toEqual(found);
});
