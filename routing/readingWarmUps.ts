import { FlatList, TextInput } from "react-native";

import { AyahFindingRow } from "@/components/browse/AyahFindingRow";
import { FindingList } from "@/components/browse/FindingList";
import { IndexRow } from "@/components/browse/IndexRow";
import { AyahBlock } from "@/components/quran/AyahBlock";
import { AyahMeaning } from "@/components/quran/AyahMeaning";
import { AyahWords } from "@/components/quran/AyahWords";
import { BasmalaHeading } from "@/components/quran/BasmalaHeading";
import { PlaceBadge } from "@/components/quran/PlaceBadge";
import { WordBox } from "@/components/quran/WordBox";
import { WordButtons } from "@/components/quran/WordButtons";
import { WordRows } from "@/components/quran/WordRows";
import { Reader } from "@/components/reader/Reader";
import { ReaderAyah } from "@/components/reader/ReaderAyah";

/** The lists and styled rows that the Read tab and a first ayah would otherwise wait for. */
export const readingWarmUps = [
  () => [FlatList, TextInput, IndexRow, FindingList, AyahFindingRow],
  () => [AyahWords, WordRows, WordBox, WordButtons, BasmalaHeading],
  () => [Reader, ReaderAyah, AyahBlock, AyahMeaning, PlaceBadge],
];
