import { Directory, File, Paths } from "expo-file-system";

import type { KeyValueStore } from "./keyValueStore";

const EXTENSION = ".json";

const folder = () => new Directory(Paths.document, "snapshot");
const fileFor = (key: string) => new File(folder(), key + EXTENSION);

/** A file for each key, so that whatever ruins AsyncStorage's database leaves these whole. */
export const snapshotFiles: KeyValueStore = {
  get: async (key) => (fileFor(key).exists ? fileFor(key).text() : null),
  async set(key, value) {
    folder().create({ idempotent: true });
    // Writing is not atomic, so the file gets its name only once it is whole.
    const draft = new File(folder(), "draft.part");
    draft.write(value);
    await draft.move(fileFor(key), { overwrite: true });
  },
  async remove(keys) {
    for (const file of keys.map(fileFor)) if (file.exists) file.delete();
  },
  async keys() {
    const names = folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [];
    return names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
  },
};
