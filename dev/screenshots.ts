/** Runs the scenarios in e2e/screenshots and saves one PNG per scenario and theme. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY } from './paths';

const {
  positionals: [outputDirectory, filter],
  values: { width, theme, 'text-scale': textScale },
} = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    theme: { type: 'string' },
    'text-scale': { type: 'string', default: '1' },
  },
});

const isThemeValid = theme === undefined || theme === 'light' || theme === 'dark';
if (!outputDirectory || !/^\d+$/.test(width) || !isThemeValid || !(Number(textScale) > 0)) {
  console.error(
    'Usage: npm run screenshots -- DIRECTORY [FILTER] [--width POINTS] [--theme light|dark] [--text-scale FACTOR]',
  );
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  ['test', '--config=e2e/support/screenshots.config.ts', ...(filter ? [`--grep=${filter}`] : [])],
  {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
      SCREENSHOT_WIDTH: width,
      SCREENSHOT_THEME: theme,
      SCREENSHOT_TEXT_SCALE: textScale,
    },
  },
);
process.exit(status ?? 1);
