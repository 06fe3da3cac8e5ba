import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

/** Maps each file to the files that it imports. */
type ImportGraph = Record<string, string[]>;

/** Type-only imports are left out, since they are erased before run time. */
async function readImportGraph(directory: string): Promise<ImportGraph> {
  const contents = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path) && !/\.(test|d)\.|testing/.test(path))
    .map(path => `import ${JSON.stringify(`./${path}`)};`)
    .join('\n');
  const { metafile } = await build({
    stdin: { contents, resolveDir: resolve(directory) },
    bundle: true,
    format: 'esm',
    packages: 'external',
    ignoreAnnotations: true,
    metafile: true,
    write: false,
  });
  return Object.fromEntries(
    Object.entries(metafile.inputs).map(([file, { imports }]) => [
      file,
      imports.filter(({ external }) => !external).map(({ path }) => path),
    ]),
  );
}

/** Maps each direct subdirectory of `directory` to the others that it imports. Each of `nestedPaths` counts as a separate one. */
function groupBySubdirectory(
  graph: ImportGraph,
  directory: string,
  nestedPaths: string[] = [],
): ImportGraph {
  const alternatives = [...nestedPaths, '[^/]+'].join('|');
  const pattern = new RegExp(`^${directory}/(${alternatives})/`);
  const getSubdirectory = (file: string) => pattern.exec(file)?.[1];
  const groupedGraph: ImportGraph = {};
  for (const [file, importedFiles] of Object.entries(graph)) {
    const source = getSubdirectory(file);
    for (const target of importedFiles.map(getSubdirectory)) {
      if (source && target && source !== target) {
        (groupedGraph[source] ??= []).push(target);
      }
    }
  }
  return groupedGraph;
}

function findCycles(graph: ImportGraph): string[][] {
  const cycles: string[][] = [];
  const visited = new Set<string>();
  function visitFile(file: string, ancestors: string[]): void {
    if (ancestors.includes(file)) {
      cycles.push(ancestors.slice(ancestors.indexOf(file)));
    } else if (!visited.has(file)) {
      visited.add(file);
      for (const importedFile of graph[file] ?? []) {
        visitFile(importedFile, [...ancestors, file]);
      }
    }
  }
  Object.keys(graph).forEach(file => visitFile(file, []));
  return cycles;
}

test('findCycles reports the files of a cycle', () => {
  expect(findCycles({ a: ['b'], b: ['c'], c: ['b'] })).toEqual([['b', 'c']]);
});

test('groupBySubdirectory keeps only imports between subdirectories', () => {
  const graph = {
    'src/a/x.ts': ['src/a/y.ts', 'src/b/nested/z.ts', 'lib/c/w.ts'],
  };
  expect(groupBySubdirectory(graph, 'src')).toEqual({ a: ['b'] });
});

test('readImportGraph resolves relative imports', async () => {
  const graph = await readImportGraph('core/src');
  expect(graph['core/src/index.ts']).toContain('core/src/api/index.ts');
});

test.each(['core/src', 'server/src', 'app/src'])(
  '%s has no import cycle',
  async directory => {
    expect(findCycles(await readImportGraph(directory))).toEqual([]);
  },
);

test.each(['core/src', 'server/src', 'server/src/features', 'app/src/screens'])(
  'the subdirectories of %s have no import cycle',
  async directory => {
    const graph = await readImportGraph(directory);
    expect(findCycles(groupBySubdirectory(graph, directory))).toEqual([]);
  },
);

test('the layers of app/src have no import cycle', async () => {
  const layerGraph = groupBySubdirectory(
    await readImportGraph('app/src'),
    'app/src',
    ['components/connected', 'navigation/navigators'],
  );
  expect(findCycles(layerGraph)).toEqual([]);
});
