import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage } from './prerequisites';

/** Metro writes source paths relative to the project root. */
const FORBIDDEN_SOURCE = /^\/?(dev|test|server|benchmark|node_modules\/demarc-dev)\//;
const APP_SOURCE = /^\/?src\/App\.tsx$/;

/** Reads the source maps that `expo export --source-maps` wrote to `exportDirectory`. */
function listBundleSources(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

const [exportDirectory = 'dist'] = process.argv.slice(2);
for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(exportDirectory, platform);
  // With another path format, FORBIDDEN_SOURCE would match nothing and the check would always pass.
  if (!sources.some((source) => APP_SOURCE.test(source))) {
    exitWithMessage(`The ${platform} source map does not list src/App.tsx.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    exitWithMessage(`The ${platform} bundle holds non-production modules:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`The ${platform} bundle holds ${sources.length} modules, all of them production code.`);
}
