const en = {
  streak: "Streak",
  current: "Current streak",
  longest: "Longest streak",
  dayUnit: (count: number): string => (count === 1 ? "day" : "days"),
  calendar: "Practice calendar",
  weekdays: ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"],
  thisWeek: (days: string[]) =>
    days.length > 0 ? `Practised this week: ${days.join(", ")}` : "No practice yet this week",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  daysPractised: (count: number) =>
    count === 0 ? "No days of practice" : `${count} ${count === 1 ? "day" : "days"} of practice`,
  practised: "Practised",
  today: "Today",
  rule: "A day counts once you have done a session or reviewed a word. Days end at midnight, wherever you are.",
};

const fr: typeof en = {
  streak: "Série",
  current: "Série en cours",
  longest: "Plus longue série",
  dayUnit: (count) => (count < 2 ? "jour" : "jours"),
  calendar: "Calendrier de pratique",
  weekdays: ["lundi", "mardi", "mercredi", "jeudi", "vendredi", "samedi", "dimanche"],
  thisWeek: (days) =>
    days.length > 0
      ? `Pratique cette semaine\u00a0: ${days.join(", ")}`
      : "Pas encore de pratique cette semaine",
  previousMonth: "Mois précédent",
  nextMonth: "Mois suivant",
  daysPractised: (count) =>
    count === 0 ? "Aucun jour de pratique" : `${count}\u00a0${count < 2 ? "jour" : "jours"} de pratique`,
  practised: "Jour de pratique",
  today: "Aujourd’hui",
  rule: "Un jour compte dès que vous avez fait une séance ou révisé un mot. Il se termine à minuit, où que vous soyez.",
};

export const streakStrings = { en, fr };
