const en = {
  section: "Daily practice",
  length: "Daily length",
  howLong: "How long each day?",
  howLongDetail: "A few minutes every day do more than an hour now and then.",
  place: "Starting place",
  where: "Where shall we begin?",
  whereDetail: "Each day goes on from where the last one ended.",
  beginning: "The beginning",
  lastJuz: "Juz 30",
  lastRead: "Where I last read",
  surah: "Surah",
  ayah: "Ayah",
  ayahOutOf: (ayah: number, count: number) => `${ayah} of ${count}`,
  next: "Next",

  reminder: "Daily reminder",
  reminderDetail: "Not on a day when you have already practised.",
  reminderTime: "Time",
  refused: "Notifications are off for Mahir",
  refusedDetail: "Allow them in your phone’s settings, then come back, and the reminder will be on.",
  openSettings: "Open phone settings",
  reminderBody: "Your next passage is ready when you are.",
  reminderFailed: "The phone could not update the reminder. Mahir will try again when it is next opened.",
};

const fr: typeof en = {
  section: "Pratique quotidienne",
  length: "Durée par jour",
  howLong: "Combien de temps par jour\u202f?",
  howLongDetail: "Quelques minutes chaque jour font plus qu’une heure de temps en temps.",
  place: "Point de départ",
  where: "Par où commencer\u202f?",
  whereDetail: "Chaque jour reprend là où le précédent s’est arrêté.",
  beginning: "Le début",
  lastJuz: "Juz 30",
  lastRead: "Ma dernière lecture",
  surah: "Sourate",
  ayah: "Verset",
  ayahOutOf: (ayah, count) => `${ayah} sur ${count}`,
  next: "Suivant",

  reminder: "Rappel quotidien",
  reminderDetail: "Sauf les jours où vous avez déjà pratiqué.",
  reminderTime: "Heure",
  refused: "Les notifications de Mahir sont désactivées",
  refusedDetail: "Autorisez-les dans les réglages du téléphone, puis revenez\u00a0: le rappel sera activé.",
  openSettings: "Ouvrir les réglages du téléphone",
  reminderBody: "Votre prochain passage vous attend, quand vous voulez.",
  reminderFailed:
    "Le téléphone n’a pas pu mettre le rappel à jour. Mahir réessaiera à sa prochaine ouverture.",
};

export const routineStrings = { en, fr };
