import type * as Native from './lasting-storage';

export const requestLastingStorage: typeof Native.requestLastingStorage = () => {
  // A page served over plain HTTP cannot ask. After a refusal the data is still stored, only less firmly.
  if ('storage' in navigator) void navigator.storage.persist().catch(() => undefined);
};
