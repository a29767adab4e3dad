import * as z from "zod/mini";

import { countField, instantField, localDateField } from "@/types/fields";

const versionField = z.int().check(z.minimum(1));

/** Rows are checked one by one, after any migration, so that a bad one spares the others. */
const uncheckedRows = z.custom<unknown[]>(Array.isArray);

/** Only the version is required here, since a later build may lay out the rest differently. */
export const storedTableSchema = z.object({
  version: versionField,
  rows: z.optional(z.unknown()),
  sealed: z.optional(z.unknown()),
});

export const sealedSchema = z.compile(
  z.object({
    pages: countField,
    days: z.record(localDateField, z.array(z.number())),
  }),
);

/** What a backup of any version, past or future, begins with. */
export const backupHeaderSchema = z.object({
  app: z.literal("mahir"),
  version: z.coerce.number().check(z.minimum(1)),
});

export const backupBodySchema = z.object({
  savedAt: instantField,
  tables: z.record(z.string(), uncheckedRows),
});
