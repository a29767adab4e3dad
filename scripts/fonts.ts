/** Writes assets/fonts: Amiri Quran whole, and Inter cut to the Latin that the app shows. */
import { copyFile, readFile, writeFile } from "node:fs/promises";
import subsetFont from "subset-font";

const INTER_WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };
const LATIN_1 = String.fromCharCode(...Array.from({ length: 0xe0 }, (_, offset) => 0x20 + offset));
const BEYOND_LATIN_1 = "ŒœŸĀāĪīŪūʾʿ\u2009\u202f\u2011–—‘’“”•…‹›€←→−≈";

const packageFile = (path: string) => require.resolve(`@expo-google-fonts/${path}`);

async function writeFonts() {
  await copyFile(
    packageFile("amiri-quran/400Regular/AmiriQuran_400Regular.ttf"),
    "assets/fonts/AmiriQuran.ttf",
  );
  await copyFile(packageFile("amiri-quran/LICENSE_FONT"), "assets/fonts/AmiriQuran-OFL.txt");
  await copyFile(packageFile("inter/LICENSE_FONT"), "assets/fonts/Inter-OFL.txt");
  for (const [name, weight] of Object.entries(INTER_WEIGHTS)) {
    const whole = await readFile(packageFile(`inter/${weight}${name}/Inter_${weight}${name}.ttf`));
    const cut = await subsetFont(whole, LATIN_1 + BEYOND_LATIN_1, {
      targetFormat: "sfnt",
      keepFeatures: ["kern", "tnum"],
      noHinting: true,
    });
    await writeFile(`assets/fonts/Inter-${name}.ttf`, cut);
  }
}

void writeFonts();
