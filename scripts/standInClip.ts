// Writes the clip that the stand-in recitation source plays: npx tsx scripts/standInClip.ts
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { tickingMp3 } from "@/test/support/tickingMp3";

void tickingMp3(4).then((clip) => writeFile(join(__dirname, "../test/standIns/ticks.mp3"), clip));
