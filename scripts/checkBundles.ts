/** Exports both phone bundles, and fails if either contains a file from dev/ or test/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';

execFileSync(
  'npx',
  ['expo', 'export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.formcue.example' },
  },
);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const [mapName] = readdirSync(bundleDirectory).filter((fileName) => fileName.endsWith('.map'));
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(bundleDirectory, mapName), 'utf8'),
  );
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
