import { ImageManipulator } from 'expo-image-manipulator';
import { chooseFiles, toPickedFile, watchDropsOn } from './files.web';
import { renderWithin, saveOptions } from './media-fit';
import type { Fitted, Media, Picked, Size } from './media.types';

/** The upright size, read without decoding the image. */
const measure = (src: string) =>
  new Promise<Size>((resolve, reject) => {
    const image = Object.assign(new Image(), { src });
    image.addEventListener('load', () => resolve({ width: image.naturalWidth, height: image.naturalHeight }));
    image.addEventListener('error', () => reject(new Error('The browser cannot read this image.')));
  });

async function redraw(file: File, format: 'jpeg' | 'png', edge: number): Promise<Fitted> {
  const source = URL.createObjectURL(file);
  // The library makes an address at each step, and never gives one up.
  const addresses = [source];
  try {
    const size = await measure(source);
    const image = await renderWithin(ImageManipulator.manipulate(source), size, edge);
    addresses.push((image as typeof image & { uri: string }).uri);
    // As text, because the page's security policy forbids fetching such an address.
    const { uri, width, height, base64 = '' } = await image.saveAsync({ ...saveOptions(format), base64: true });
    addresses.push(uri);
    const text = atob(base64);
    return { bytes: new Uint8Array(text.length).map((_, index) => text.charCodeAt(index)), width, height };
  } finally {
    for (const address of addresses) URL.revokeObjectURL(address);
  }
}

const toPicked = (file: File): Picked => ({
  ...toPickedFile(file),
  mime: file.type,
  redraw: (format, edge) => redraw(file, format, edge),
  dispose() {},
});

export const media: Media = {
  // A phone's browser offers the camera and the library from its one picker.
  sources: ['files'],

  pick: async () => (await chooseFiles({ types: [], multiple: true })).map(toPicked),

  watch(view, { onHover, onFiles }) {
    const element = view as unknown as HTMLElement;
    const take = (files: File[]) => onFiles(files.map(toPicked));
    function onPaste(event: ClipboardEvent) {
      const { files, types } = event.clipboardData ?? new DataTransfer();
      // Office programs put a picture of the selection beside its text, and the text is what is meant.
      if (files.length === 0 || (types.includes('text/plain') && types.includes('text/html'))) return;
      event.preventDefault();
      take(Array.from(files));
    }
    element.addEventListener('paste', onPaste);
    const stopWatchingDrops = watchDropsOn(element, onHover, take);
    return () => {
      element.removeEventListener('paste', onPaste);
      stopWatchingDrops();
    };
  },
};
