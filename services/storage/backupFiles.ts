import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface ChosenFile {
  bytes: number;
  text(): Promise<string>;
}

export interface BackupFiles {
  /** Opens the share sheet, or starts a download. */
  handOver(name: string, text: string): Promise<void>;
  /** Null when the learner closes the chooser. */
  choose(): Promise<ChosenFile | null>;
  /** Deletes the copies that sharing and choosing leave in the app's cache. */
  clear(): Promise<void>;
}

const JSON_TYPE = "application/json";
const DOWNLOAD_START_MS = 60_000;

/** Any type of file, because mail and cloud drives rename and retype attachments. */
const chooseAsset = async (): Promise<DocumentPickerAsset | undefined> =>
  (await getDocumentAsync({ base64: false })).assets?.[0];

const outbox = () => new Directory(Paths.cache, "backup");

async function emptyOutbox() {
  if (outbox().exists) outbox().delete();
}

export const phoneBackupFiles: BackupFiles = {
  async handOver(name, text) {
    // The last file goes only now: Android closes the sheet before the other app has read it.
    await emptyOutbox();
    outbox().create();
    const file = new File(outbox(), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: "public.json" });
  },
  async choose() {
    const asset = await chooseAsset();
    if (!asset) return null;
    // The picker's copy moves to where `clear` finds it.
    outbox().create({ idempotent: true });
    const file = new File(outbox(), "chosen");
    await new File(asset.uri).move(file, { overwrite: true });
    return { bytes: file.size, text: () => file.text() };
  },
  clear: emptyOutbox,
};

export const browserBackupFiles: BackupFiles = {
  async handOver(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: JSON_TYPE }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
  async choose() {
    const file = (await chooseAsset())?.file;
    return file ? { bytes: file.size, text: () => file.text() } : null;
  },
  // A browser keeps no copy.
  clear: async () => {},
};
