import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { testLogins } from '../dev/sample/people';

const devOnly = [testLogins[0].email, 'Larkfield Pay', '/stand-in/', 'maildev'];

test('the package holds the built server and browser app, and nothing from dev/', () => {
  const devSource = readdirSync('dev', { recursive: true })
    .filter(file => file.endsWith('.ts'))
    .map(file => readFileSync(`dev/${file}`, 'utf8'))
    .join();
  expect(devOnly.filter(marker => devSource.includes(marker))).toEqual(devOnly);

  const listing = execSync(
    'npm pack --dry-run --json --ignore-scripts --silent',
    { env: { ...process.env, DESKHAND_INSTALLING: '1' } },
  );
  const packed = Object.values(JSON.parse(listing))[0].files.map(
    ({ path }) => path,
  );
  expect(packed).toEqual(
    expect.arrayContaining(['dist/server/cli.mjs', 'dist/web/index.html']),
  );
  expect(
    packed.filter(
      path => path.includes('/') && !/^(dist|docs|deploy)\//.test(path),
    ),
  ).toEqual([]);

  for (const path of packed.filter(file => /\.(m?js|html)$/.test(file))) {
    const code = readFileSync(path, 'utf8');
    // esbuild heads each bundled module with its path.
    expect(
      [...devOnly, '// dev/', '/testing/'].filter(marker =>
        code.includes(marker),
      ),
      path,
    ).toEqual([]);
  }
});
