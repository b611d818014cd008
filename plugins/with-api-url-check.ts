import type { ExpoConfig } from 'expo/config';

/** Xcode and Gradle run `export:embed`. */
const BUNDLING_COMMANDS = ['export', 'export:embed', 'run:android', 'run:ios'];

function isBundlingRelease(): boolean {
  const [command, ...options] = process.argv.slice(2);
  const isBrowserPreview = options.includes('web');
  return (
    process.env.NODE_ENV === 'production' &&
    BUNDLING_COMMANDS.includes(command) &&
    !isBrowserPreview
  );
}

/** Fails the build of a bundle that services/api-connection.ts would reject at launch. */
export default function withApiUrlCheck(config: ExpoConfig): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (isBundlingRelease() && !apiUrl.startsWith('https://')) {
    throw new Error(
      `Set EXPO_PUBLIC_API_URL to an https:// URL to bundle a release, got "${apiUrl}". See docs/release.md.`,
    );
  }
  return config;
}
