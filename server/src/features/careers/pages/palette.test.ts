import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contrast, paletteFor } from './palette';

const groundsOf = {
  accent: ['canvas', 'card', 'wash'],
  onFill: ['fill'],
  onHero: ['hero', 'heroDisc'],
};

test('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each(['light', 'dark'])(
  'text is readable in %s, whatever the colour',
  scheme => {
    const colors = fc
      .uint8Array({ minLength: 3, maxLength: 3 })
      .map(rgb => `#${Buffer.from(rgb).toString('hex')}`);
    fc.assert(
      fc.property(colors, color => {
        const palette = paletteFor(color, scheme);
        for (const [text, grounds] of Object.entries(groundsOf)) {
          for (const ground of grounds) {
            expect(
              contrast(palette[text], palette[ground]),
            ).toBeGreaterThanOrEqual(4.5);
          }
        }
      }),
      {
        seed: 3,
        numRuns: 500,
        examples: [['#FFFFFF'], ['#000000'], ['#777777']],
      },
    );
  },
);
