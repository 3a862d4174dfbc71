import { expect, it } from 'vitest';
import { placeCaptions } from './captions';

it.each([
  ['in full view', 20, 200, 'inside', 'after'],
  ['too short for its title', 20, 60, 'after', 'after'],
  ['running off the start', -300, 200, 'pinned', 'after'],
  ['nearly gone at the start', -300, 40, 'after', 'after'],
  ['ending near the edge', 100, 370, 'inside', 'inside'],
  ['wider than the screen', -300, 900, 'pinned', 'pinned'],
  ['just coming into view', 360, 900, 'before', 'after'],
  ['before the screen', -300, 5, 'offStart', 'none'],
  ['after the screen', 400, 500, 'offEnd', 'none'],
])('keeps the captions of a bar %s readable', (_, left, right, title, badge) => {
  expect(placeCaptions({ left, right }, 90, 80, { left: 0, right: 390 })).toEqual({ title, badge });
});
