import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile, PickFiles, WatchFileDrops } from './files.types';

export type { PickedFile };

function toPickedFile({ name, size, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    // Some Android providers report no size; the picker's copy in the cache always has one.
    size: size ?? file.size,
    // `file.text()` would guess the encoding on iOS and not on Android.
    text: async () => new TextDecoder().decode(await file.bytes()),
  };
}

export const pickFiles: PickFiles = async ({ types, multiple = false }) => {
  const mimeTypes = types.filter((type) => type.includes('/'));
  const { assets } = await getDocumentAsync({ type: mimeTypes.length > 0 ? mimeTypes : '*/*', multiple });
  return (assets ?? []).map(toPickedFile);
};

/** React Native has no drop target. */
export const watchFileDrops: WatchFileDrops = () => () => {};
