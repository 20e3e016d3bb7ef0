import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * Runs the worklets Babel plugin on modules that use Reanimated or gestures. Without it, animated
 * styles do not track their shared values and never update.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: [
            /apps\/mobile\/src\/.*\.tsx?$/,
            /node_modules\/(@gorhom\/bottom-sheet|react-native-keyboard-controller)\/.*\.js$/,
            /node_modules\/react-native-gesture-handler\/.*Reanimated.*\.js$/,
          ],
        },
        code: /react-native-(reanimated|gesture-handler)|['"]worklet['"]/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
