const HERTZ = 44_100;
const KBPS = 64;
const PITCH = 440;
const TICK_SECONDS = 0.5;

/** A real MP3 file of soft ticks, two a second. */
export async function tickingMp3(seconds: number): Promise<Buffer> {
  // The encoder's CommonJS build exports nothing, so it has to be loaded as a module.
  const { Mp3Encoder } = await import("@breezystack/lamejs");
  const samples = Int16Array.from({ length: Math.round(seconds * HERTZ) }, (_, index) => {
    const time = index / HERTZ;
    return 6000 * Math.exp(-40 * (time % TICK_SECONDS)) * Math.sin(2 * Math.PI * PITCH * time);
  });
  const encoder = new Mp3Encoder(1, HERTZ, KBPS);
  return Buffer.concat([Buffer.from(encoder.encodeBuffer(samples)), Buffer.from(encoder.flush())]);
}
