import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { weeksIn } from '../view/header/periods';
import { metricsFor } from './metrics';
import { Viewport } from './viewport';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Ten days and five tiles fill its screen. */
function openViewport() {
  const viewport = new Viewport(metricsFor('desktop', false, null, 1), 34);
  viewport.setRowCount(500);
  viewport.resize(340, 720);
  viewport.moveTo(100 * 34, 10 * 144);
  return viewport;
}

function drawn({ store }) {
  const { days, firstTile, endTile } = store.getState();
  return { days: [days.firstDay, days.lastDay], tiles: [firstTile, endTile] };
}

it('draws the screen first, and its margins soon after', () => {
  const viewport = openViewport();
  expect(drawn(viewport)).toEqual({ days: [100, 110], tiles: [10, 15] });
  vi.runAllTimers();
  expect(drawn(viewport)).toEqual({ days: [84, 132], tiles: [9, 17] });

  viewport.setRowCount(300);
  expect(drawn(viewport)).toEqual({ days: [84, 132], tiles: [10, 15] });
  vi.runAllTimers();
  expect(drawn(viewport).tiles).toEqual([9, 17]);
});

it('draws the margins at once when the user scrolls', () => {
  const viewport = openViewport();
  viewport.scrolled(viewport.x.offset, viewport.y.offset + 5);
  expect(drawn(viewport)).toEqual({ days: [84, 132], tiles: [9, 17] });
});

it('keeps each week in its view when the margins come', () => {
  const viewport = openViewport();
  const weeks = () => weeksIn(viewport.store.getState().days, 0);
  const first = weeks();
  vi.runAllTimers();
  expect(weeks()).toEqual(expect.arrayContaining(first));
  expect(new Set(weeks().map(({ slot }) => slot)).size).toBe(weeks().length);
});

it('keeps the resting screen through a slide, and brings it up to date at rest', () => {
  const viewport = openViewport();
  const { screen } = viewport.store.getState();
  viewport.scrolled(viewport.x.offset + 50, viewport.y.offset);
  expect(viewport.store.getState().restingScreen).toBe(screen);
  vi.runAllTimers();
  expect(viewport.store.getState().restingScreen).toEqual({ left: screen.left + 50, right: screen.right + 50 });
  expect(viewport.store.getState().restingScreen).toBe(viewport.store.getState().screen);
});
