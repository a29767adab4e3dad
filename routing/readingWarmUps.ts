import { FlatList, TextInput } from "react-native";

import { AyahFindingRow } from "@/components/browse/AyahFindingRow";
import { FindingList } from "@/components/browse/FindingList";
import { IndexRow } from "@/components/browse/IndexRow";
import { AyahBlock } from "@/components/quran/AyahBlock";
import { AyahWords } from "@/components/quran/AyahWords";
import { WordBox } from "@/components/quran/WordBox";
import { WordButtons } from "@/components/quran/WordButtons";
import { Reader } from "@/components/reader/Reader";

/** The lists, and the rows with the most styles, that the Read tab and a first ayah would otherwise wait for. */
export const readingWarmUps = [
  () => [FlatList, TextInput, IndexRow, FindingList, AyahFindingRow],
  () => [Reader, AyahBlock, AyahWords, WordBox, WordButtons],
];
