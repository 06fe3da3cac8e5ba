import { join } from 'node:path';
import { program } from 'commander';
import pMap from 'p-map';
import { scenes } from '../scenes/catalogue';
import { setDisplay } from '../scenes/display';
import type { Scene } from '../scenes/scene';
import {
  startSceneRunner,
  type SceneOptions,
  type SceneRunner,
} from '../scenes/sceneRunner';
import { applyLongNames } from './longNames';
import { writeReadmeImage } from './readmeImage';
import {
  largeFontScale,
  largeTextVariants,
  standardVariants,
  type Variant,
} from './variants';

type Capture = { scene: Scene; variants: Variant[] };

const outputDirectory = 'screenshots';
const concurrency = 3;

const getFileName = (scene: Scene, variant: Variant): string =>
  `${scene.name}.${variant.name}.png`;

function selectCaptures(variants: Variant[], filter: RegExp): Capture[] {
  return scenes
    .map(scene => ({
      scene,
      variants: variants.filter(variant =>
        filter.test(getFileName(scene, variant)),
      ),
    }))
    .filter(capture => capture.variants.length > 0);
}

/** Reports a failed scene and sets the exit code, so that the other scenes still run. */
async function captureScene(
  runner: SceneRunner,
  { scene, variants }: Capture,
  options?: SceneOptions,
): Promise<void> {
  try {
    await runner.runScene(
      scene,
      async page => {
        for (const variant of variants) {
          const path = join(outputDirectory, getFileName(scene, variant));
          await setDisplay(page, variant);
          await page.screenshot({ path });
          console.log(path);
        }
      },
      options,
    );
  } catch (error) {
    console.error(`Scene "${scene.name}" failed: ${error}`);
    process.exitCode = 1;
  }
}

async function captureScreenshots(filter: RegExp): Promise<void> {
  const standardCaptures = selectCaptures(standardVariants, filter);
  const largeTextCaptures = selectCaptures(largeTextVariants, filter);
  if (standardCaptures.length + largeTextCaptures.length === 0) {
    program.error(`filter ${filter} matches no SCENE.VARIANT.png file name`);
  }
  const runner = await startSceneRunner();
  try {
    await pMap(standardCaptures, capture => captureScene(runner, capture), {
      concurrency,
    });
    if (largeTextCaptures.length > 0) {
      await applyLongNames(runner.fixtures.sample);
      await pMap(
        largeTextCaptures,
        capture => captureScene(runner, capture, { fontScale: largeFontScale }),
        { concurrency },
      );
    }
  } finally {
    await runner.stop();
  }
}

await program
  .name('npm run screenshots --')
  .description(
    `Writes ${outputDirectory}/SCENE.VARIANT.png for every scene and variant.`,
  )
  .argument('[filter]', 'regular expression that selects file names', '')
  .option('--readme', "write the README's image instead")
  .action((filter: string, { readme }: { readme?: boolean }) =>
    readme ? writeReadmeImage() : captureScreenshots(new RegExp(filter)),
  )
  .parseAsync();
