import type { AudioFiles } from "./audioFiles";

const CACHE_NAME = "recitation";

const folder = async () => caches.open(CACHE_NAME);
const addressOf = (path: string) => `/${CACHE_NAME}/${path}`;
const pathOf = (request: Request) => request.url.slice(request.url.lastIndexOf("/") + 1);

function reportingData(onData: () => void) {
  return new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      onData();
      stream.enqueue(chunk);
    },
  });
}

export function createBrowserAudioFiles(): AudioFiles {
  return {
    list: async () => (await (await folder()).keys()).map(pathOf),

    async download(url, path, { signal, onData, accepts }) {
      // The browser's own cache would keep a second copy, and could answer a retry with the same bad file.
      const response = await fetch(url, { signal, cache: "no-store" });
      if (!response.ok) throw new Error(`${url} answered ${response.status}`);
      const body = await new Response(response.body?.pipeThrough(reportingData(onData))).arrayBuffer();
      if (signal.aborted || !accepts(new Uint8Array(body)))
        throw new Error(`No whole recording came from ${url}`);
      await (
        await folder()
      ).put(addressOf(path), new Response(body, { headers: { "Content-Type": "audio/mpeg" } }));
      return body.byteLength;
    },

    async open(path) {
      const response = await caches.match(addressOf(path), { cacheName: CACHE_NAME });
      if (!response) return null;
      const uri = URL.createObjectURL(await response.blob());
      return { uri, close: () => URL.revokeObjectURL(uri) };
    },

    async remove(path) {
      await (await folder()).delete(addressOf(path));
    },

    async clear() {
      // A page served over plain HTTP has no Cache Storage, and so nothing to clear.
      if (window.isSecureContext) await caches.delete(CACHE_NAME);
    },

    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
