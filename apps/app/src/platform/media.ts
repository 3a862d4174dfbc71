import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { readPart } from './files';
import { JPEG_QUALITY, sizeWithin } from './media-fit';
import type { Media, Picked } from './media.types';

const SAVING = { png: { format: SaveFormat.PNG }, jpeg: { format: SaveFormat.JPEG, compress: JPEG_QUALITY } };

function discard(file: File): void {
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Every picker hands over a copy in the app's cache. */
function toPicked(uri: string, name: string | null | undefined, mime = ''): Picked {
  const file = new File(uri);
  return {
    name: name ?? `Photo${file.extension}`,
    mime,
    size: file.size,
    read: (start, end) => readPart(file, start, end),
    async redraw(format, edge) {
      const context = ImageManipulator.manipulate(uri);
      // Each holds a bitmap, which should not wait for the garbage collector.
      const held: { release(): void }[] = [context];
      try {
        // Only the loaded image has the upright size: a picker may report the sensor's, or none.
        const upright = await context.renderAsync();
        held.push(upright);
        const smaller = sizeWithin(upright, edge);
        if (smaller) context.resize(smaller);
        const image = await context.renderAsync();
        held.push(image);
        const { uri: savedUri, width, height } = await image.saveAsync(SAVING[format]);
        const saved = new File(savedUri);
        return { bytes: await saved.bytes().finally(() => discard(saved)), width, height };
      } finally {
        for (const each of held) each.release();
      }
    },
    dispose: () => discard(file),
  };
}

const photosOf = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName, mimeType }) => toPicked(uri, fileName, mimeType));

export const media: Media = {
  sources: ['camera', 'photos', 'files'],

  async pick(source, room) {
    if (source === 'camera') {
      if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
      // The camera's own name for a photo is a random id.
      return ((await launchCameraAsync()).assets ?? []).map(({ uri, mimeType }) => toPicked(uri, null, mimeType));
    }
    // The system's photo picker needs no permission.
    if (source === 'photos')
      return photosOf(
        await launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true, selectionLimit: room }),
      );
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => toPicked(uri, name, mimeType));
  },

  /** React Native has no drop target, and pastes only text. */
  watch: () => () => {},
};
