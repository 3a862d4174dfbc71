import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile, PickFiles, WatchFileDrops } from './files.types';

export type { PickedFile };

/** The library's own `slice` would read the whole file. */
export async function readPart(file: File, start: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

function toPickedFile({ name, size, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    // Some Android providers report no size; the picker's copy in the cache always has one.
    size: size ?? file.size,
    // `file.text()` would guess the encoding on iOS and not on Android.
    text: async () => new TextDecoder().decode(await file.bytes()),
    read: (start, end) => readPart(file, start, end),
  };
}

export const pickFiles: PickFiles = async ({ types, multiple = false }) => {
  const mimeTypes = types.filter((type) => type.includes('/'));
  const { assets } = await getDocumentAsync({ type: mimeTypes.length > 0 ? mimeTypes : '*/*', multiple });
  return (assets ?? []).map(toPickedFile);
};

/** React Native has no drop target. */
export const watchFileDrops: WatchFileDrops = () => () => {};
