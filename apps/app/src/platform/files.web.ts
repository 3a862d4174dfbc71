import type { PickedFile, PickFiles, PickOptions, WatchFileDrops } from './files.types';

export type { PickedFile };

export const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  text: () => file.text(),
  read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
});

export const chooseFiles = ({ types, multiple = false }: PickOptions): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: types.join(','),
      multiple,
      hidden: true,
    });
    const finish = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });

export const pickFiles: PickFiles = async (options) => (await chooseFiles(options)).map(toPickedFile);

export function watchDropsOn(
  target: HTMLElement,
  onHover: (hovering: boolean) => void,
  onDrop: (files: File[]) => void,
): () => void {
  const watching = new AbortController();
  const on = (type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (files: FileList) => void) => {
    const listener = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Or the browser would leave the app to open the file.
      event.preventDefault();
      // The innermost watcher takes the files.
      event.stopPropagation();
      handle(event.dataTransfer.files);
    };
    target.addEventListener(type, listener, { signal: watching.signal });
  };
  // A drag enters the next element before it leaves the last one.
  let entered = 0;
  on('dragenter', () => onHover(++entered > 0));
  on('dragleave', () => onHover((entered = Math.max(0, entered - 1)) > 0));
  on('dragover', () => {});
  on('drop', (files) => {
    entered = 0;
    onHover(false);
    onDrop(Array.from(files));
  });
  return () => watching.abort();
}

export const watchFileDrops: WatchFileDrops = ({ onHover, onDrop }) =>
  watchDropsOn(document.documentElement, onHover, (files) => onDrop(files.map(toPickedFile)));
