import type * as Native from './leaving';

export const warnBeforeLeaving: typeof Native.warnBeforeLeaving = (hasUnsaved) => {
  addEventListener('beforeunload', (event) => {
    if (hasUnsaved()) event.preventDefault();
  });
};
