import * as z from "zod/mini";

/** Exactly as `toISOString` writes it, so that times can be compared as text. */
export const instantField = z.iso.datetime({ precision: 3 });
export const localDateField = z.iso.date();

export const intBetween = ({ min, max }: { min: number; max: number }) =>
  z.int().check(z.minimum(min), z.maximum(max));

export const countField = z.int().check(z.nonnegative());

/** Bounded, so that no file can grow a table past what a phone can read back. */
export const shortTextField = z.string().check(z.maxLength(64));

export const tashkeelField = z.literal([1, 2, 3, 4]);

export const ayahPlaceFields = {
  surah: intBetween({ min: 1, max: 114 }),
  ayah: intBetween({ min: 1, max: 286 }),
};

export const wordPlaceFields = { ...ayahPlaceFields, wordIndex: countField };
