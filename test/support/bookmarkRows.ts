export const bookmarkAt = (surah: number, ayah: number, note = "") => ({
  id: `${surah}:${ayah}`,
  surah,
  ayah,
  note,
  createdAt: "2026-01-01T00:00:00.000Z",
});
