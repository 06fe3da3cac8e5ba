import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const PRECOMPILED = /node_modules\/(?!react-native-gesture-handler)/;

/** Runs Reanimated's Babel plugin, without which animated styles never update. */
export const worklets = (): Plugin => ({
  name: 'deskhand:worklets',
  transform: {
    filter: { code: 'react-native-reanimated', id: { exclude: PRECOMPILED } },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
});
