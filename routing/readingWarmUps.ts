import { FlatList, TextInput } from "react-native";

import { AyahFindingRow } from "@/components/browse/AyahFindingRow";
import { FindingList } from "@/components/browse/FindingList";
import { IndexRow } from "@/components/browse/IndexRow";
import { GuidedAyah } from "@/components/guided/GuidedAyah";
import { GuidedDock } from "@/components/guided/GuidedDock";
import { GuidedPassage } from "@/components/guided/GuidedPassage";
import { GuidedReading } from "@/components/guided/GuidedReading";
import { AyahBlock } from "@/components/quran/AyahBlock";
import { AyahMeaning } from "@/components/quran/AyahMeaning";
import { AyahWords } from "@/components/quran/AyahWords";
import { BasmalaHeading } from "@/components/quran/BasmalaHeading";
import { PlaceBadge } from "@/components/quran/PlaceBadge";
import { WordBox } from "@/components/quran/WordBox";
import { WordButtons } from "@/components/quran/WordButtons";
import { WordLight } from "@/components/quran/WordLight";
import { WordRows } from "@/components/quran/WordRows";
import { Reader } from "@/components/reader/Reader";
import { ReaderAyah } from "@/components/reader/ReaderAyah";
import { surahsNamed } from "@/utils/search/surahNames";

/** The lists, styled rows and index of names that the Read tab and a first ayah would otherwise wait for. */
export const readingWarmUps = [
  () => [FlatList, TextInput, IndexRow, FindingList, AyahFindingRow],
  () => [AyahWords, WordRows, WordBox, WordButtons, BasmalaHeading],
  () => [Reader, ReaderAyah, AyahBlock, AyahMeaning, PlaceBadge],
  () => [GuidedReading, GuidedDock, GuidedPassage, GuidedAyah, WordLight],
  () => surahsNamed,
];
