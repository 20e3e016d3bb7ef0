/** Builds the release bundles for Android and iOS and compiles them to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, ROOT_DIRECTORY } from './paths';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORY,
  'hermesc',
);
const UNSHIPPED_DIRECTORIES = [
  path.join(ROOT_DIRECTORY, 'dev/'),
  path.join(APP_DIRECTORY, 'test/'),
];

function findUnshippedSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources
    .map(source => path.resolve(APP_DIRECTORY, source))
    .filter(source => UNSHIPPED_DIRECTORIES.some(directory => source.startsWith(directory)));
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );

  const unshippedSources = findUnshippedSources(sourceMapPath);
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);
  }

  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} JavaScript, ${formatFileSize(bytecodePath)} bytecode`,
  );
}

buildBundle('android');
buildBundle('ios');
