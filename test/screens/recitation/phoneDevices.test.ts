import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { File } from "expo-file-system";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";

import { createAudioDevices } from "@/services/audio/devices";
import { isWholeMp3 } from "@/utils/recitation/mp3";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

const clip = new Uint8Array(readFileSync("test/standIns/ticks.mp3"));
const settled = () => jest.advanceTimersByTimeAsync(0);

// expo-file-system's own in-memory disk serves here; only the transfer is ours.
describe("the phone's audio files", () => {
  const { files } = createAudioDevices();

  /** Like Android, it writes straight to the destination, and leaves what came there when the line breaks. */
  function download(body: Uint8Array | string, { breaks = false } = {}) {
    jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
      const part = new File(destination.uri);
      expect(part.extension).toBe(".part");
      part.create();
      part.write(body);
      if (breaks) throw new Error("unexpected end of stream");
      return part;
    });
    const transfer = { signal: new AbortController().signal, onData() {}, accepts: isWholeMp3 };
    return files.download("http://127.0.0.1/001001.mp3", "alafasy-001001.mp3", transfer);
  }

  beforeEach(() => files.clear());

  test("a whole file gets its name, opens, and can be removed twice", async () => {
    expect(await download(clip)).toBe(clip.length);
    expect(await files.list()).toEqual(["alafasy-001001.mp3"]);
    const opened = await files.open("alafasy-001001.mp3");
    expect(new File(opened!.uri).size).toBe(clip.length);

    await files.remove("alafasy-001001.mp3");
    await files.remove("alafasy-001001.mp3");
    expect(await files.open("alafasy-001001.mp3")).toBeNull();
  });

  test.each([
    ["a broken transfer", clip.subarray(0, 9000), true],
    ["half a file", clip.subarray(0, 9000), false],
    ["an empty file", "", false],
    ["a login page", "<html></html>", false],
  ])("%s leaves nothing behind, and the next try works", async (_, body, breaks) => {
    await expect(download(body, { breaks })).rejects.toThrow(/end of stream|No whole recording/);
    expect(await files.list()).toEqual([]);
    await download(clip);
    expect(await files.list()).toEqual(["alafasy-001001.mp3"]);
  });
});

describe("the speaker", () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  function play(from = 0, speaker = createAudioDevices().speaker) {
    const calls: string[] = [];
    const noted =
      (name: string) =>
      (...values: unknown[]) =>
        void calls.push([name, ...values].join(" "));
    const player = {
      paused: true,
      addListener: jest.fn((_event: string, _listener: (status: object) => void) => ({ remove() {} })),
      ...Object.fromEntries(
        ["seekTo", "setPlaybackRate", "play", "pause", "remove", "release"].map((name) => [
          name,
          noted(name),
        ]),
      ),
    };
    jest.mocked(createAudioPlayer).mockReturnValue(player as never);
    const request = {
      uri: "file:///a.mp3",
      speed: 0.5,
      from,
      onEnd: noted("onEnd"),
      onError: noted("onError"),
    };
    const sound = speaker.play(request);
    return { calls, player, sound, report: player.addListener.mock.calls[0][1] };
  }

  test("it waits for the duration, seeks, keeps the pitch, and plays in silent mode", async () => {
    const { calls, report } = play(0.25);
    report({ isLoaded: false, duration: NaN });
    report({ isLoaded: true, duration: 8 });
    report({ isLoaded: true, duration: 8 });
    await settled();
    expect(calls).toEqual(["seekTo 2 0 0", "setPlaybackRate 0.5 high", "play"]);
    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  test("an end reported twice counts once", () => {
    const { calls, report } = play();
    report({ didJustFinish: true });
    report({ didJustFinish: true });
    expect(calls).toEqual(["onEnd"]);
  });

  test("a sound stopped as it loads never plays, and its player is released", async () => {
    const { calls, report, sound } = play();
    report({ isLoaded: true, duration: 8 });
    sound.stop();
    await settled();
    expect(calls).toEqual(["pause", "remove", "release"]);
  });

  test("iOS hands the speaker back after the last sound, and not between two", () => {
    const { speaker } = createAudioDevices();
    play(0, speaker).sound.stop();
    jest.advanceTimersByTime(500);
    const { sound } = play(0, speaker);
    jest.advanceTimersByTime(5000);
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
    sound.stop();
    jest.advanceTimersByTime(1000);
    expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(Platform.OS === "ios" ? [[false]] : []);
  });

  test("a refusal to play during a call counts as held, not as a bad file", async () => {
    const { calls, player, report, sound } = play();
    Object.assign(player, {
      play() {
        throw new Error("Session activation failed");
      },
    });
    report({ isLoaded: true, duration: 8 });
    await settled();
    expect([sound.isHeld(), calls.includes("onError")]).toEqual([true, false]);
  });
});
