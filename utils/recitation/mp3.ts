const FRAME_HEADER_BYTES = 4;
const OPENING_TAG_HEADER_BYTES = 10;
const CLOSING_TAG_BYTES = 128;

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

/** Layer III, by the two version bits of a frame's header: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const MPEG_VERSIONS = [
  { samples: 576, kbps: MPEG2_KBPS, hertz: [11025, 12000, 8000] },
  undefined,
  { samples: 576, kbps: MPEG2_KBPS, hertz: [22050, 24000, 16000] },
  { samples: 1152, kbps: MPEG1_KBPS, hertz: [44100, 48000, 32000] },
];

const spells = (bytes: Uint8Array, at: number, text: string) =>
  [...text].every((letter, offset) => bytes[at + offset] === letter.charCodeAt(0));

/** The length of the frame that starts here, or 0 if none does. */
function frameLength(bytes: Uint8Array, at: number): number {
  const isLayer3 = bytes[at] === 0xff && (bytes[at + 1] & 0xe6) === 0xe2;
  const version = MPEG_VERSIONS[(bytes[at + 1] >> 3) & 3];
  if (!isLayer3 || !version) return 0;
  const kbps = version.kbps[bytes[at + 2] >> 4];
  const hertz = version.hertz[(bytes[at + 2] >> 2) & 3];
  const padding = (bytes[at + 2] >> 1) & 1;
  return kbps && hertz ? Math.floor((version.samples * kbps * 125) / hertz) + padding : 0;
}

/** Skips ID3v2 tags, whose size is written seven bits to a byte, and the zeros that pad them. */
function soundStart(bytes: Uint8Array): number {
  let at = 0;
  while (spells(bytes, at, "ID3")) {
    const size = bytes
      .subarray(at + 6, at + OPENING_TAG_HEADER_BYTES)
      .reduce((sum, byte) => sum * 128 + byte, 0);
    at += OPENING_TAG_HEADER_BYTES + size;
  }
  while (bytes[at] === 0) at += 1;
  return at;
}

/** False for an empty file, a login page sent with status 200, and an MP3 that stops inside a frame. */
export function isWholeMp3(bytes: Uint8Array): boolean {
  const start = soundStart(bytes);
  let at = start;
  for (let length = frameLength(bytes, at); length > 0; length = frameLength(bytes, at)) at += length;
  if (at === start) return false;

  const left = bytes.length - at;
  const endsInTag = left >= FRAME_HEADER_BYTES || spells(bytes, bytes.length - CLOSING_TAG_BYTES, "TAG");
  return left === 0 || endsInTag;
}
