/** Fails if a native package is installed twice. `verify` reports that, but always exits with 0. */
import { execFileSync } from 'node:child_process';

const { duplicates }: { duplicates: { name: string }[] } = JSON.parse(
  execFileSync('npx', ['expo-modules-autolinking', 'verify', '--json'], { encoding: 'utf8' }),
);
if (duplicates.length > 0)
  throw new Error(`Native packages are installed twice: ${duplicates.map(({ name }) => name).join(', ')}`);
console.log('No native package is installed twice');
