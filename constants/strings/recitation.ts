const en = {
  title: "Recitation",
  play: "Play recitation",
  pause: "Pause recitation",
  stop: "Stop recitation",
  loading: "Loading the recitation…",
  loadingBriefly: "Loading…",
  retrying: "The recitation did not load. Trying again…",
  offline: "Recitation needs an internet connection",
  options: "Recitation options",
  reciter: "Reciter",
  reciterNote: "Muallim is a slow recording made for teaching.",
  speed: "Speed",
  speedValue: (speed: number) => `${speed}×`,

  clearCache: "Clear audio cache",
  cacheSize: (used: string, cap: string) => `${used} of ${cap} used`,
  cacheEmpty: "Empty. Ayahs you play are kept for offline use.",
  cacheCleared: "Audio cache cleared",
  cacheNotCleared: "The audio cache could not be cleared. Try again.",

  downloads: "Listen offline",
  downloadSurah: "Download this surah",
  downloadJuz: "Download this juz",
  cancelDownload: "Cancel download",
  ayahsOffline: (cached: number, all: number) => `${cached} of ${all} ayahs offline`,
  sizeLeft: (size: string) => `About ${size} to download`,
  sizeStored: (size: string) => `${size} on this device`,
  downloadsNote: (reciter: string, cap: string) =>
    `Recited by ${reciter}. Past ${cap}, the ayahs unplayed for longest make room for new ones.`,
  overCap: (size: string, cap: string) =>
    `This needs about ${size}, and the audio cache holds ${cap}. Download a juz at a time, or choose another reciter.`,
  diskFull: (size: string) => `This device has too little free space. Free about ${size} and try again.`,
  unreachable: "The download stopped. Check your connection and download again: it goes on from here.",
};

const fr: typeof en = {
  title: "Récitation",
  play: "Écouter",
  pause: "Suspendre",
  stop: "Arrêter la récitation",
  loading: "Chargement de la récitation…",
  loadingBriefly: "Patientez…",
  retrying: "La récitation ne s’est pas chargée. Nouvel essai…",
  offline: "La récitation nécessite une connexion Internet",
  options: "Options de récitation",
  reciter: "Récitateur",
  reciterNote: "Muallim est un enregistrement lent, conçu pour l’apprentissage.",
  speed: "Vitesse",
  speedValue: (speed) => `${String(speed).replace(".", ",")}×`,

  clearCache: "Vider le cache audio",
  cacheSize: (used, cap) => `${used} sur ${cap}`,
  cacheEmpty: "Vide. Les versets écoutés sont gardés pour l’écoute hors ligne.",
  cacheCleared: "Cache audio vidé",
  cacheNotCleared: "Le cache audio n’a pas pu être vidé. Réessayez.",

  downloads: "Écoute hors ligne",
  downloadSurah: "Télécharger cette sourate",
  downloadJuz: "Télécharger ce juz",
  cancelDownload: "Annuler le téléchargement",
  ayahsOffline: (cached, all) => `${cached} ${cached < 2 ? "verset" : "versets"} sur ${all} hors ligne`,
  sizeLeft: (size) => `Environ ${size} à télécharger`,
  sizeStored: (size) => `${size} sur cet appareil`,
  downloadsNote: (reciter, cap) =>
    `Récité par ${reciter}. Au-delà de ${cap}, les versets écoutés il y a le plus longtemps cèdent leur place.`,
  overCap: (size, cap) =>
    `Il faut environ ${size}, et le cache audio est limité à ${cap}. Téléchargez un juz à la fois ou changez de récitateur.`,
  diskFull: (size) => `Cet appareil manque d’espace. Libérez environ ${size}, puis réessayez.`,
  unreachable:
    "Le téléchargement s’est arrêté. Vérifiez votre connexion et relancez-le\u00a0: il reprendra ici.",
};

export const recitationStrings = { en, fr };
