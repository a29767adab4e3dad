import { readFileSync } from "node:fs";

import { isWholeMp3 } from "@/utils/recitation/mp3";

const clip = readFileSync("test/standIns/ticks.mp3");
const openingTag = Buffer.concat([
  Buffer.from("ID3"),
  Buffer.from([3, 0, 0, 0, 0, 1, 2]),
  Buffer.alloc(130, "x"),
]);
const closingTag = Buffer.from("TAG".padEnd(128));

test.each([
  ["a bare file", [clip]],
  ["tags at both ends", [openingTag, Buffer.alloc(40), clip, closingTag]],
  ["a short last frame before the closing tag", [clip.subarray(0, -150), closingTag]],
])("%s is a whole MP3", (_, parts) => {
  expect(isWholeMp3(Buffer.concat(parts))).toBe(true);
});

test.each([
  ["an empty file", Buffer.alloc(0)],
  ["zeros", Buffer.alloc(4000)],
  ["a login page", Buffer.from("<!doctype html><title>Sign in</title>")],
  ["a tag with no sound", openingTag],
  ["half a file", clip.subarray(0, clip.length / 2)],
])("%s is not", (_, bytes) => {
  expect(isWholeMp3(bytes)).toBe(false);
});
