import type { PickFiles } from './files.types';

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
