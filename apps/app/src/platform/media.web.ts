import { chooseFiles, toPickedFile, watchDropsOn } from './files.web';
import { JPEG_QUALITY, sizeWithin } from './media-fit';
import type { Fitted, Media, Picked } from './media.types';

/** The browser decodes and encodes in the background, so the page waits only for the scaling. */
async function redraw(file: File, format: 'jpeg' | 'png', edge: number): Promise<Fitted> {
  const upright = await createImageBitmap(file);
  const { width, height } = sizeWithin(upright, edge) ?? upright;
  const canvas = new OffscreenCanvas(width, height);
  try {
    const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(upright, 0, 0, width, height);
  } finally {
    upright.close();
  }
  const encoded = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await encoded.arrayBuffer()), width, height };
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
