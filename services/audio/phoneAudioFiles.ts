import { Directory, File, Paths } from "expo-file-system";

import type { AudioFiles } from "./audioFiles";

const folder = () => new Directory(Paths.cache, "recitation");
const fileAt = (path: string) => new File(folder(), path);

function deleteIfThere(item: File | Directory) {
  if (item.exists) item.delete();
}

export function createPhoneAudioFiles(): AudioFiles {
  // A retry can begin before the attempt it replaces has tidied up, so each gets its own part file.
  let attempts = 0;

  return {
    list: async () =>
      folder().exists
        ? folder()
            .list()
            .map((file) => file.name)
        : [],

    async download(url, path, { signal, onData, accepts }) {
      attempts += 1;
      const partPath = `${path}.${attempts}.part`;
      folder().create({ idempotent: true, intermediates: true });
      try {
        const part = await File.downloadFileAsync(url, fileAt(partPath), {
          idempotent: true,
          signal,
          onProgress: onData,
        });
        const bytes = await part.bytes();
        if (signal.aborted || !accepts(bytes)) throw new Error(`No whole recording came from ${url}`);
        part.moveSync(fileAt(path), { overwrite: true });
        return bytes.length;
      } finally {
        deleteIfThere(fileAt(partPath));
      }
    },

    async open(path) {
      const file = fileAt(path);
      return file.exists ? { uri: file.uri, close() {} } : null;
    },

    remove: async (path) => deleteIfThere(fileAt(path)),
    clear: async () => deleteIfThere(folder()),
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
