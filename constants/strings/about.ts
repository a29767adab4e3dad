const en = {
  title: "About Mahir",
  version: (version: string) => `Version ${version}`,
  more: "Sources, credits and privacy",
  limits: "A companion for practice",
  disclaimer:
    "Mahir does not assess pronunciation or tajweed, gives no religious rulings or certification, and does not replace a teacher.",

  privacy: "Privacy",
  privacyNotes: (audioHost: string) => [
    {
      name: "Your data",
      text: "There is no account, advertising or analytics. Your words, progress and settings stay on this device, in its system backup, and in the backup files you save.",
    },
    {
      name: "The network",
      text: `Mahir connects only to fetch recitations, from ${audioHost}. Like any website, it sees your IP address and which ayahs you ask for.`,
    },
  ],

  sources: "Sources and credits",
  credits: {
    arabic: {
      name: "Arabic text",
      text: "The reading of Hafs, from the King Fahd Glorious Quran Printing Complex through QuranEnc. Packaged as quran-json by Risan Bagja Pradana, under CC BY-SA 4.0. Mahir re-encodes its marks for Unicode fonts. In case of doubt, follow a printed mushaf.",
    },
    translations: {
      name: "Translations",
      text: "English by Saheeh International and French by Muhammad Hamidullah, from tanzil.net, for non-commercial use. A few typing errors are corrected.",
    },
    transliteration: { name: "Transliteration", text: "From tanzil.net. One scheme serves both languages." },
    juz: {
      name: "Juz divisions",
      text: "Those of the Madani mushaf, from quran-meta, under the MIT licence.",
    },
    type: {
      name: "Type and icons",
      text: "Amiri Quran and Inter, under the SIL Open Font License. Feather icons, under the MIT licence.",
    },
  },
  recitations: "Recitations",
  recitedBy: (reciters: string, audioHost: string) => `${reciters}. Served by ${audioHost}.`,
};

const fr: typeof en = {
  title: "À propos de Mahir",
  version: (version) => `Version ${version}`,
  more: "Sources, crédits et confidentialité",
  limits: "Un compagnon de pratique",
  disclaimer:
    "Mahir n’évalue ni la prononciation ni le tajwid, ne délivre ni avis religieux ni certification, et ne remplace pas un enseignant.",

  privacy: "Confidentialité",
  privacyNotes: (audioHost) => [
    {
      name: "Vos données",
      text: "Il n’y a ni compte, ni publicité, ni mesure d’audience. Vos mots, vos progrès et vos réglages restent sur cet appareil, dans sa sauvegarde système et dans les fichiers de sauvegarde que vous créez.",
    },
    {
      name: "Le réseau",
      text: `Mahir ne se connecte que pour obtenir les récitations, depuis ${audioHost}. Comme tout site, celui-ci voit votre adresse IP et les versets demandés.`,
    },
  ],

  sources: "Sources et crédits",
  credits: {
    arabic: {
      name: "Texte arabe",
      text: "La lecture de Hafs, du Complexe du roi Fahd pour l’impression du Noble Coran, par l’intermédiaire de QuranEnc. Diffusé dans quran-json par Risan Bagja Pradana, sous licence CC BY-SA 4.0. Mahir en réencode les signes pour les polices Unicode. En cas de doute, suivez un mushaf imprimé.",
    },
    translations: {
      name: "Traductions",
      text: "En français par Muhammad Hamidullah et en anglais par Saheeh International, d’après tanzil.net, pour un usage non commercial. Quelques coquilles ont été corrigées.",
    },
    transliteration: {
      name: "Translittération",
      text: "D’après tanzil.net. Elle est la même dans les deux langues.",
    },
    juz: {
      name: "Découpage en juz",
      text: "Celui du mushaf de Médine, d’après quran-meta, sous licence MIT.",
    },
    type: {
      name: "Polices et icônes",
      text: "Amiri Quran et Inter, sous licence SIL Open Font. Icônes Feather, sous licence MIT.",
    },
  },
  recitations: "Récitations",
  recitedBy: (reciters, audioHost) => `${reciters}. Diffusées par ${audioHost}.`,
};

export const aboutStrings = { en, fr };
