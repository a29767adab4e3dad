import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildTextFiles } from "./files";

const folder = join(__dirname, "../../assets/quran");
const files = Object.entries(buildTextFiles());

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
for (const [name, content] of files) writeFileSync(join(folder, name), content);
console.log(`Wrote ${files.length} files to assets/quran.`);
