/** Exports the iOS and Android bundles and fails if either contains development or test code. */
import { readFileSync } from 'node:fs';
import { exportReleaseBundles } from '@/scripts/export-release-bundles';

/** Source maps list each module by its path from the project root, with a leading slash. */
const ENTRY_MODULE = '/index.ts';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|__tests__)\//;

for (const { platform, sourceMapPath } of exportReleaseBundles()) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`${sourceMapPath} does not list ${ENTRY_MODULE}: its path format has changed.`);
  }
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenModules.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or __tests__/`);
}
