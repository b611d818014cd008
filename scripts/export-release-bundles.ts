import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
/** These bundles are only inspected, so the address is never requested. */
const PLACEHOLDER_API_URL = 'https://api.invalid';

export type ReleaseBundle = { platform: string; bytecodePath: string; sourceMapPath: string };

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

/** Writes each platform's Hermes bytecode and source map to OUTPUT_DIRECTORY. */
export function exportReleaseBundles(): ReleaseBundle[] {
  // Metro caches inlined variables under TMPDIR. A separate cache keeps PLACEHOLDER_API_URL out of
  // a later store build on the same computer.
  const cacheDirectory = path.resolve('node_modules/.cache/release-bundles');
  mkdirSync(cacheDirectory, { recursive: true });

  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      env: { ...process.env, EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL, TMPDIR: cacheDirectory },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json');
  const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  return PLATFORMS.map((platform) => {
    const bytecodePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    return { platform, bytecodePath, sourceMapPath: `${bytecodePath}.map` };
  });
}
