import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { fr } from "date-fns/locale/fr";

import type { Language } from "@/types/quran";

const CONVENTIONS = {
  en: { thousands: ",", decimal: ".", percent: "%", kilobytes: "KB", megabytes: "MB" },
  fr: { thousands: "\u202f", decimal: ",", percent: "\u202f%", kilobytes: "ko", megabytes: "Mo" },
};
const KILOBYTE = 1000;

const twoDigits = (value: number) => String(value).padStart(2, "0");

function formatsIn(language: Language) {
  const convention = CONVENTIONS[language];

  function number(value: number, decimals = 0) {
    const [whole, fraction] = String(Number(value.toFixed(decimals))).split(".");
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, convention.thousands);
    return fraction ? grouped + convention.decimal + fraction : grouped;
  }

  return {
    number,
    /** "1,250 words". French keeps the singular for none. */
    words(count: number) {
      if (language === "en") return `${number(count)} ${count === 1 ? "word" : "words"}`;
      return `${number(count)}\u00a0${count < 2 ? "mot" : "mots"}`;
    },
    /** From a value between 0 and 100. */
    percent: (value: number) => number(value) + convention.percent,
    /** By a date-fns pattern. French writes a month's first day as "1er". */
    date(time: Date | number, pattern = "d MMMM yyyy") {
      if (language === "en") return format(time, pattern, { locale: enUS });
      const isFirst = new Date(time).getDate() === 1;
      return format(time, isFirst ? pattern.replace("d MMM", "do MMM") : pattern, { locale: fr });
    },
    /** As a stopwatch shows it: "4:05". */
    clock(ms: number) {
      const seconds = Math.round(ms / 1000);
      return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
    },
    /** In its two largest units: "29 s", "4 min 5 s", "1 h 20 min". */
    duration(ms: number) {
      const seconds = Math.round(ms / 1000);
      const [amount, large, small] =
        seconds < 3600 ? [seconds, "min", "s"] : [Math.round(seconds / 60), "h", "min"];
      const rest = `${amount % 60}\u00a0${small}`;
      if (amount < 60) return rest;
      const lead = `${number(Math.floor(amount / 60))}\u00a0${large}`;
      return amount % 60 ? `${lead} ${rest}` : lead;
    },
    bytes(count: number) {
      const megabytes = count / KILOBYTE ** 2;
      return megabytes < 1
        ? `${number(count / KILOBYTE)}\u00a0${convention.kilobytes}`
        : `${number(megabytes, megabytes < 10 ? 1 : 0)}\u00a0${convention.megabytes}`;
    },
  };
}

export const formats = { en: formatsIn("en"), fr: formatsIn("fr") };
