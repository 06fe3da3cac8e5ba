import { getScene } from '../scenes/catalogue';
import { startSceneRunner } from '../scenes/sceneRunner';

const outputPath = 'docs/images/board.png';

const panels = [
  { sceneName: 'board-interview-stage', colorScheme: 'light' },
  { sceneName: 'move-sheet', colorScheme: 'light' },
  { sceneName: 'resume-review', colorScheme: 'light' },
  { sceneName: 'search-results', colorScheme: 'dark' },
] as const;

const styleSheet = `
  main { display: inline-flex; gap: 28px; padding: 36px; border-radius: 28px; background: #E5EAF3; }
  img { border: 8px solid #0B111D; border-radius: 32px; }
`;

/** Writes the screenshots of `panels` side by side to `outputPath`. */
export async function writeReadmeImage(): Promise<void> {
  const runner = await startSceneRunner();
  try {
    const imageTags: string[] = [];
    for (const { sceneName, colorScheme } of panels) {
      const png = await runner.runScene(
        getScene(sceneName),
        page => page.screenshot(),
        { colorScheme },
      );
      imageTags.push(
        `<img src="data:image/png;base64,${png.toString('base64')}">`,
      );
    }
    const page = await runner.browser.newPage({
      viewport: { width: 1920, height: 1080 },
    });
    await page.setContent(
      `<style>${styleSheet}</style><main>${imageTags.join('')}</main>`,
    );
    await page
      .getByRole('main')
      .screenshot({ path: outputPath, omitBackground: true });
    console.log(outputPath);
  } finally {
    await runner.stop();
  }
}
