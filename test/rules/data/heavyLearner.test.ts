import { heavyLearner } from "@/dev/heavyLearner";
import { surveyDue } from "@/utils/due";
import { bundledText } from "@/test/support/bundledText";

test.each(["00:00:00", "00:00:30", "12:00:00", "22:42:00", "23:59:59"])(
  "the heavy learner made at %s has a day's reviews due",
  (time) => {
    const now = Date.parse(`2027-03-10T${time}`);
    expect(surveyDue(heavyLearner(bundledText, 0.2, now).savedWords, now).dueCount).toBe(40);
  },
);
