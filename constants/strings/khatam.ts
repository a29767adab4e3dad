const en = {
  title: "Khatam",
  ofAyahs: ({ total }: { read: number; total: number }) => `of ${total} ayahs read`,
  read: "read",
  juzShare: (juz: number, percent: string) => `Juz ${juz}, ${percent} read`,
  gridHint: "Tap a juz to open its first unread ayah.",
  bySurah: "Progress by surah",
  listHint: "Tap a surah to open its first unread ayah.",
  complete: "Khatam complete",
  completeDetail: "You have read the whole Quran, from the first ayah to the last.",
  beginNew: "Begin a new khatam",
  beginQuestion: "Begin a new khatam?",
  beginDetail:
    "This one stays listed as finished, and every ayah is marked unread. Your words, bookmarks and streak stay as they are.",
  begin: "Begin",
  finished: "Finished khatams",
  numbered: (number: number) => `Khatam ${number}`,
};

const fr: typeof en = {
  title: "Khatma",
  ofAyahs: ({ read, total }) => `${read < 2 ? "verset lu" : "versets lus"} sur ${total}`,
  read: "du Coran",
  juzShare: (juz, percent) => `Juz ${juz}, lu à ${percent}`,
  gridHint: "Touchez un juz pour ouvrir son premier verset non lu.",
  bySurah: "Progrès par sourate",
  listHint: "Touchez une sourate pour ouvrir son premier verset non lu.",
  complete: "Khatma achevée",
  completeDetail: "Vous avez lu tout le Coran, du premier au dernier verset.",
  beginNew: "Commencer une nouvelle khatma",
  beginQuestion: "Commencer une nouvelle khatma\u202f?",
  beginDetail:
    "Celle-ci rejoint les khatmas achevées et tous les versets redeviennent non lus. Vos mots, vos signets et votre série sont conservés.",
  begin: "Commencer",
  finished: "Khatmas achevées",
  numbered: (number) => `Khatma ${number}`,
};

export const khatamStrings = { en, fr };
