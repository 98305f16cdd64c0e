import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');

/** Keeps the Expo command line from using the network or opening a window. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const PLATFORMS = ['web', 'ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface ExportOptions {
  workspace: 'mobile' | 'dev';
  platforms: readonly Platform[];
  outputDirectory: string;
  environment?: Record<string, string>;
}

/** Runs `expo export` with source maps, and throws if it fails. */
export function exportBundles({ workspace, platforms, outputDirectory, environment }: ExportOptions): void {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const outputArguments = ['--source-maps', '--output-dir', outputDirectory];
  const { status, stdout, stderr } = spawnSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArguments,
      ...bytecodeArguments,
      ...outputArguments,
      '--max-workers',
      String(availableParallelism()),
    ],
    {
      cwd: join(PROJECT_DIRECTORY, workspace),
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment, CI: '1', NODE_ENV: 'production' },
      encoding: 'utf8',
    },
  );
  if (status !== 0) throw new Error(`expo export of ${workspace} exited with status ${status}:\n${stdout}${stderr}`);
}

/** Returns the path, from the project root, of every module in the exported bundles. */
export function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.(js|hbc)\.map$/.test(fileName))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(readFileSync(join(outputDirectory, fileName), 'utf8'));
      return sourceMap.sources;
    });
}

/** Throws unless the bundles were built from the production entry with no file from dev/ or test/. */
export function assertProductionSources(outputDirectory: string): void {
  const sourcePaths = listBundledSources(outputDirectory).filter((path) => !path.includes('/node_modules/'));
  if (!sourcePaths.includes('/mobile/index.ts')) {
    throw new Error(`The source maps in ${outputDirectory} do not list the entry /mobile/index.ts`);
  }
  const forbiddenPaths = sourcePaths.filter((path) => /^\/(dev|test)\/|\/testing\/|\.test\.tsx?$/.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The bundles in ${outputDirectory} contain development files: ${forbiddenPaths.join(', ')}`);
  }
}
