import { getScrollDistance } from './getScrollDistance';

const viewport = { top: 100, bottom: 400 };

test.each([
  ['is inside the viewport', { top: 150, bottom: 200 }, 0],
  ['is below the viewport', { top: 450, bottom: 500 }, 100],
  ['is above the viewport', { top: 20, bottom: 70 }, -80],
  ['is below and taller than the viewport', { top: 300, bottom: 900 }, 200],
  ['covers the viewport', { top: 0, bottom: 600 }, 0],
])(
  'scroll distance for a target that %s',
  (_description, target, expectedDistance) => {
    expect(getScrollDistance(viewport, target)).toBe(expectedDistance);
  },
);
