export interface Updates {
  /** Keeps the app available offline, and calls back whenever a newer version is ready. Returns how to stop. */
  watch(onReady: () => void): () => void;
  /** Restarts the app as the newer version. */
  apply(): Promise<void>;
}

/** What a tab may ask of the service worker. Tabs and workers of different versions meet, so these never change. */
export type WorkerRequest = 'take-over' | 'tab-started' | { keepLanguage: string };
