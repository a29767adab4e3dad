import { lruMemoize } from "@reduxjs/toolkit";

import { useAppSelector } from "@/hooks/useStore";
import { selectAyahsRead } from "@/store/ayahsRead";
import { coverageOf } from "@/utils/coverage";

// Counted once for every screen that shows it.
const sharedCoverageOf = lruMemoize(coverageOf);

export const useCoverage = () => sharedCoverageOf(useAppSelector(selectAyahsRead));
