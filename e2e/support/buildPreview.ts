/** Builds the preview for the browser tests, unless no input has changed since the last build. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/paths';

const INPUT_DIRECTORIES = ['apps/mobile/src', 'dev/preview', 'dev/testing'];
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.cache/preview/index.html');

function listInputPaths(): string[] {
  const sourcePaths = INPUT_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map(
      name => path.join(directory, name),
    ),
  );
  return ['package-lock.json', ...sourcePaths].map(name => path.join(ROOT_DIRECTORY, name));
}

function isBuildCurrent(): boolean {
  if (!existsSync(OUTPUT_PATH)) {
    return false;
  }
  const builtAtMs = statSync(OUTPUT_PATH).mtimeMs;
  return listInputPaths().every(inputPath => statSync(inputPath).mtimeMs < builtAtMs);
}

if (!isBuildCurrent()) {
  // Only a development build reports faults such as text outside <Text>, which a phone rejects.
  const options = ['--config=dev/preview/vite.config.ts', '--mode=development', '--logLevel=error'];
  execFileSync('vite', ['build', ...options], {
    env: { ...process.env, NODE_ENV: 'development' },
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}
