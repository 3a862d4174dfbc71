import type { PickFiles, WatchFileDrops } from './files.types';

export type { PickedFile } from './files.types';

export const pickFiles: PickFiles = ({ types, multiple = false }) =>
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

export const watchFileDrops: WatchFileDrops = ({ onHover, onDrop }) => {
  const watching = new AbortController();
  const on = (type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (files: FileList) => void) => {
    const listener = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Or the browser would leave the app to open the file.
      event.preventDefault();
      handle(event.dataTransfer.files);
    };
    document.addEventListener(type, listener, { signal: watching.signal });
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
};
