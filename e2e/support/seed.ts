/// <reference lib="dom" />
import type { Page } from '@playwright/test';
import { storedPlans, type ProjectSketch } from '../../packages/core/src/testing/projects';

/** Runs in the page. */
export function writeStore([name, entries]: readonly [string, [string, string][]]) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(`team-gantt-${name}`, 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('entries', 'readwrite');
      for (const [key, value] of entries) transaction.objectStore('entries').put(value, key);
      transaction.oncomplete = () => resolve(opening.result.close());
      transaction.onabort = () => reject(transaction.error);
    };
  });
}

interface Seed {
  projects?: ProjectSketch[];
  tier?: 'free' | 'starter' | 'pro';
  /** More entries for the device's small values. */
  device?: Record<string, unknown>;
  origin?: string;
}

/** Leaves the browser as a returning user's, with the tour seen. Returns the ids by name and title. */
export async function seed(page: Page, { projects = [], tier = 'pro', device = {}, origin = '' }: Seed) {
  const { entries, ids } = await storedPlans(projects);
  const values = {
    'prefs/1/tourSeenVersion': 1000,
    'entitlement/1/starter': tier === 'starter',
    'entitlement/1/proActive': tier === 'pro',
    ...device,
  };
  await page.goto(`${origin}/health`);
  // As one string, which crosses to the page much faster than many.
  await page.evaluate(
    `(${writeStore.toString()})(JSON.parse(${JSON.stringify(JSON.stringify(['plans-local', entries]))}))`,
  );
  await page.evaluate(writeStore, [
    'device',
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)] as [string, string]),
  ] as const);
  return ids;
}
