// Every step of a phone release that runs without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const appDir = path.resolve(import.meta.dirname, '..');
const workspaceDir = path.dirname(appDir);
const platforms = ['ios', 'android'];

const hermescByHost = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const notForPhones = [
  /^(dev|server|e2e|bench)\//,
  /^(app|core)\/.*(\.test\.|\.web\.|\btesting\/|\bjest\.)/,
  /^node_modules\/(@testing-library|react-native-web)\//,
];

const installed = file => path.join(workspaceDir, 'node_modules', file);
const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

const run = (program, args) =>
  execFileSync(program, args, {
    cwd: appDir,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
const runScript = (script, args) =>
  run(process.execPath, [installed(script), ...args]);

function expectNone(offenders, problem) {
  assert(offenders.length === 0, [`${problem}:`, ...offenders].join('\n  '));
}

function checkPackagesAreHoisted() {
  const nested = path.join(appDir, 'node_modules');
  const entries = fs.existsSync(nested) ? fs.readdirSync(nested) : [];
  expectNone(
    entries.filter(entry => !entry.startsWith('.')),
    'Gradle and Vite will not find these packages in app/node_modules',
  );
  console.log('Packages: all at the root of the workspace');
}

function checkAutolinking() {
  const { dependencies } = readJson(path.join(appDir, 'package.json'));
  const nativeLibraries = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs
        .readdirSync(installed(name))
        .some(entry => entry === 'android' || entry.endsWith('.podspec')),
  );
  const config = JSON.parse(runScript('react-native/cli.js', ['config']));
  for (const platform of platforms) {
    assert(config.project[platform], `No ${platform} project was found`);
    expectNone(
      nativeLibraries.filter(
        name => !config.dependencies[name]?.platforms[platform],
      ),
      `Not autolinked on ${platform}`,
    );
  }
  console.log(
    `Autolinking: ${nativeLibraries.length} libraries on each platform`,
  );
}

function checkCodegen(outDir) {
  runScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${appDir}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(outDir, 'codegen')}`,
  ]);
  console.log('Codegen: passed');
}

function checkReleaseBundle(platform, outDir) {
  const bundle = path.join(outDir, `${platform}.js`);
  runScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${path.join(outDir, platform)}`,
  ]);

  const modules = readJson(`${bundle}.map`).sources.map(source =>
    path.relative(workspaceDir, source).replaceAll(path.sep, '/'),
  );
  assert(
    modules.includes('app/index.js'),
    'The source map does not list the entry file',
  );
  expectNone(
    modules.filter(file => notForPhones.some(pattern => pattern.test(file))),
    `These must not be in the ${platform} bundle`,
  );

  const bytecode = path.join(outDir, `${platform}.hbc`);
  const hermesc = `hermes-compiler/hermesc/${hermescByHost[process.platform]}`;
  run(installed(hermesc), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  ]);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `Bundle for ${platform}: ${modules.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

const scratchDir = fs.mkdtempSync(path.join(tmpdir(), 'deskhand-phones-'));
try {
  checkPackagesAreHoisted();
  checkAutolinking();
  checkCodegen(scratchDir);
  for (const platform of platforms) {
    checkReleaseBundle(platform, scratchDir);
  }
} finally {
  fs.rmSync(scratchDir, { recursive: true });
}
