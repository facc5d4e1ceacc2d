// Exports the iOS and Android release bundles as Hermes bytecode and checks what they contain.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { runCommand } from './runCommand';

const PLATFORMS = ['ios', 'android'];
const NON_RELEASE_SOURCE_PATTERN = /^\/?(dev|test|scripts)\/|^\/?src\/.*\.test\.tsx?$/;

function checkBundle(platform: string, bundlePath: string): void {
  if (!bundlePath.endsWith('.hbc')) throw new Error(`${bundlePath} is not Hermes bytecode`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/src/AppRoot.tsx')) {
    throw new Error(`the ${platform} source map does not list /src/AppRoot.tsx`);
  }
  const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source));
  if (nonReleaseSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${nonReleaseSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}

function main(): void {
  execSync('expo export --platform ios --platform android --source-maps', { stdio: 'inherit' });
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  for (const platform of PLATFORMS) checkBundle(platform, `dist/${fileMetadata[platform].bundle}`);
}

void runCommand(main);
