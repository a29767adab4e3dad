import { MAX_BOOKMARKS, MAX_SAVED_WORDS } from "@/constants/limits";
import { MAX_READING_WEEKS } from "@/constants/routine";
import { audioCacheSlice } from "@/store/audioCache";
import { ayahsReadSlice } from "@/store/ayahsRead";
import { bookmarksSlice } from "@/store/bookmarks";
import { khatamsSlice } from "@/store/khatams";
import { lastBackupSlice } from "@/store/lastBackup";
import { arrangePositions, positionKey, positionsSlice } from "@/store/positions";
import { preferencesSlice } from "@/store/preferences";
import { readingWeeksSlice } from "@/store/readingWeeks";
import { reviewEventsSlice } from "@/store/reviewEvents";
import { routineSlice } from "@/store/routine";
import { savedWordsSlice } from "@/store/savedWords";
import { sessionsSlice, tallySession } from "@/store/sessions";
import { listOfRows, pagedRows, singleRow } from "@/store/tableRules";
import {
  audioCacheEntrySchema,
  ayahReadSchema,
  bookmarkSchema,
  khatamSchema,
  lastBackupSchema,
  positionSchema,
  reviewEventSchema,
  savedWordSchema,
  sessionSchema,
} from "@/types/learner";
import { preferencesSchema } from "@/types/preferences";
import { readingWeekSchema, routineSchema } from "@/types/routine";
import { isAyahPlace, toAyahIndex } from "@/utils/quran/places";
import { isWordPlace, toWordOffset } from "@/utils/quran/words";
import { isRoutineInQuran } from "@/utils/routine/passages";

/** Every table. An entry here puts it in the store, storage, backups, snapshots and Reset. */
export const tables = {
  preferences: singleRow({ slice: preferencesSlice, schema: () => preferencesSchema }),
  savedWords: listOfRows({
    slice: savedWordsSlice,
    schema: () => savedWordSchema,
    keyOf: toWordOffset,
    isInQuran: isWordPlace,
    limit: MAX_SAVED_WORDS,
  }),
  reviewEvents: pagedRows({ slice: reviewEventsSlice, schema: () => reviewEventSchema, tallyOf: () => [1] }),
  sessions: pagedRows({ slice: sessionsSlice, schema: () => sessionSchema, tallyOf: tallySession }),
  bookmarks: listOfRows({
    slice: bookmarksSlice,
    schema: () => bookmarkSchema,
    keyOf: toAyahIndex,
    isInQuran: isAyahPlace,
    limit: MAX_BOOKMARKS,
  }),
  ayahsRead: listOfRows({
    slice: ayahsReadSlice,
    schema: () => ayahReadSchema,
    keyOf: toAyahIndex,
    isInQuran: isAyahPlace,
  }),
  khatams: listOfRows({ slice: khatamsSlice, schema: () => khatamSchema, keyOf: (row) => row.finishedAt }),
  positions: listOfRows({
    slice: positionsSlice,
    schema: () => positionSchema,
    keyOf: positionKey,
    arrange: arrangePositions,
    isInQuran: isWordPlace,
  }),
  routine: singleRow({ slice: routineSlice, schema: () => routineSchema, isInQuran: isRoutineInQuran }),
  readingWeeks: listOfRows({
    slice: readingWeeksSlice,
    schema: () => readingWeekSchema,
    keyOf: (row) => row.monday,
    limit: MAX_READING_WEEKS,
  }),
  audioCache: listOfRows({
    slice: audioCacheSlice,
    schema: () => audioCacheEntrySchema,
    keyOf: (row) => row.filePath,
    deviceOnly: true,
  }),
  lastBackup: singleRow({ slice: lastBackupSlice, schema: () => lastBackupSchema, deviceOnly: true }),
};

export type TableName = keyof typeof tables;
export type RootState = {
  [Name in TableName]: ReturnType<(typeof tables)[Name]["slice"]["getInitialState"]>;
};

export const tableNames = Object.keys(tables) as TableName[];
