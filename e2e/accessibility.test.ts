import { afterAll, expect, test, vi } from 'vitest';
import { getScene, scenes } from '../dev/scenes/catalogue';
import { setDisplay } from '../dev/scenes/display';
import { startSceneRunner, type SceneOptions } from '../dev/scenes/sceneRunner';
import { waitForStableDom } from '../dev/scenes/waitForStableDom';
import { expectText, tap } from './support';
import {
  countMovedElements,
  findAxeViolations,
  findHorizontalOverflow,
  findLabelMismatches,
  findSmallTargets,
} from './support/accessibility';

vi.setConfig({ maxConcurrency: 3 });

const runner = await startSceneRunner();
afterAll(runner.stop);

test.concurrent.each(scenes)('$name is accessible at 320 wide', async scene => {
  const problems = await runner.runScene(
    scene,
    async page => {
      const smallTargets = await findSmallTargets(page);
      const labelMismatches = await findLabelMismatches(page);
      const overflow = await findHorizontalOverflow(page);
      const lightViolations = await findAxeViolations(page);
      await setDisplay(page, { viewportName: '320', colorScheme: 'dark' });
      const darkViolations = await findAxeViolations(page, [
        'color-contrast',
        'link-in-text-block',
      ]);
      return {
        smallTargets,
        labelMismatches,
        overflow,
        lightViolations,
        darkViolations,
      };
    },
    { viewportName: '320' },
  );

  expect(problems).toEqual({
    smallTargets: [],
    labelMismatches: [],
    overflow: [],
    lightViolations: [],
    darkViolations: [],
  });
});

test('findLabelMismatches reports a name that omits the visible label', async () => {
  const page = await runner.browser.newPage();
  await page.setContent('<button aria-label="Submit">Send</button>');

  expect(await findLabelMismatches(page)).toEqual(['"Send" is named "Submit"']);
});

function countSlidesDuringMove(
  reducedMotion: SceneOptions['reducedMotion'],
): Promise<number> {
  return runner.runScene(
    getScene('board'),
    page =>
      countMovedElements(page, async () => {
        await page.context().setOffline(true);
        await tap(page, /^Noor Haddad/);
        await tap(page, /^Move to Screening/);
        await expectText(page, 'Moved to Screening');
        await waitForStableDom(page);
      }),
    { reducedMotion },
  );
}

test('elements slide during a move by default', async () => {
  expect(await countSlidesDuringMove('no-preference')).toBeGreaterThan(0);
});

test('nothing slides during a move when the user prefers reduced motion', async () => {
  expect(await countSlidesDuringMove('reduce')).toBe(0);
});
