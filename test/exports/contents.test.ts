import { execSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

const STAND_IN_CLIP = readFileSync("test/standIns/ticks.mp3");

test.each(["ios", "android", "web"])(
  "the %s export holds the app and nothing from dev/, test/ or scripts/",
  (platform) => {
    const folder = mkdtempSync("dist-");
    try {
      execSync(`npx expo export --platform ${platform} --source-maps --output-dir ${folder}`, {
        env: { ...process.env, EXPO_OFFLINE: "1", NODE_ENV: "production", JEST_WORKER_ID: undefined },
        stdio: "pipe",
      });
      const files = readdirSync(folder, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name));
      const sources = files
        .filter((file) => file.endsWith(".map"))
        .flatMap((file) => JSON.parse(readFileSync(file, "utf8")).sources);

      expect(sources).toEqual(expect.arrayContaining(["/index.ts", "/app/_layout.tsx"]));
      expect(sources.filter((source) => /^\/(dev|test|scripts)\//.test(source))).toEqual([]);
      expect(files.filter((file) => STAND_IN_CLIP.equals(readFileSync(file)))).toEqual([]);
    } finally {
      rmSync(folder, { recursive: true });
    }
  },
);
