import type { BrowserContext } from "@playwright/test";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import appConfig from "@/app.config";

import { tickingMp3 } from "./tickingMp3";

/** A "slow" host sends nothing and a "stalled" one half, until `recover()`. */
export type HostManner = "up" | "slow" | "stalled" | "cut off" | "half" | "empty" | "404" | "html" | "gone";

const CONFIGURED_HOST: string = appConfig.extra?.audioHost;
const OPEN_TO_ALL = { "Access-Control-Allow-Origin": "*", "Cache-Control": "no-store" };

/** A loopback server of real MP3 files, to which the browser's requests for the configured host are sent on. */
export async function startAudioHost(context: BrowserContext, clipSeconds: number) {
  const clip = await tickingMp3(clipSeconds);
  const waiting: (() => void)[] = [];

  function answer(request: IncomingMessage, response: ServerResponse) {
    const { manner } = host;
    host.requests.push(request.url ?? "");
    if (manner === "gone") return request.socket.destroy();
    if (manner === "404" || manner === "html") {
      response.writeHead(manner === "404" ? 404 : 200, { ...OPEN_TO_ALL, "Content-Type": "text/html" });
      return response.end("<!doctype html><title>Sign in to use this network</title>");
    }

    const half = Math.floor(clip.length / 2) + 1;
    const file =
      manner === "half" || manner === "empty" ? clip.subarray(0, manner === "half" ? half : 0) : clip;
    const from = Number(/^bytes=(\d+)-/.exec(request.headers.range ?? "")?.[1] ?? 0);
    response.writeHead(from > 0 ? 206 : 200, {
      ...OPEN_TO_ALL,
      "Content-Type": "audio/mpeg",
      "Content-Length": file.length - from,
      "Accept-Ranges": "bytes",
      ...(from > 0 && { "Content-Range": `bytes ${from}-${file.length - 1}/${file.length}` }),
    });
    if (manner === "slow") return waiting.push(() => response.end(file.subarray(from)));
    if (manner === "cut off") return response.write(file.subarray(from, half), () => request.socket.end());
    if (manner !== "stalled") return response.end(file.subarray(from));
    response.write(file.subarray(from, half));
    return waiting.push(() => response.end(file.subarray(Math.max(from, half))));
  }

  const server = createServer(answer).listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await context.route(`${CONFIGURED_HOST}/**`, (route) => {
    const Location = route.request().url().replace(CONFIGURED_HOST, origin);
    return route.fulfill({ status: 307, headers: { ...OPEN_TO_ALL, Location } });
  });

  const host = {
    manner: "up" as HostManner,
    /** The path of each request, in order. */
    requests: [] as string[],
    recover() {
      host.manner = "up";
      waiting.splice(0).forEach((finish) => finish());
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  context.on("close", host.close);
  return host;
}
