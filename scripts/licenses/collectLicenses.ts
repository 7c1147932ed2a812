import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Dependencies that run only during a build or in the browser preview, and so are not distributed. */
const UNDISTRIBUTED_PACKAGE_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!ui$|metro-runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@bacons\/|babel-|metro|hermes-|jest-|expo-dev-)/,
  /^(expo-build-properties|expo-modules-autolinking|firebase|react-devtools-core|react-dom|react-native-web)$/,
  /^(chalk|commander|glob|html2canvas|semver|tinyglobby|vaul|ws|xml2js|yargs)$/,
];

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface LicensedWork {
  name: string;
  /** An SPDX expression. */
  license: string;
  copyright: string;
  /** The terms without their copyright lines. Empty if the package has no licence file. */
  terms: string;
}

const COPYRIGHT_LINE_PATTERN = /^[ \t]*(?:Copyright (?:\([cC]\)|©|\d{4})|©).*$/gm;

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readLicenseFile(filePath: string): Pick<LicensedWork, 'copyright' | 'terms'> {
  const text = readFileSync(filePath, 'utf8').replaceAll('\r', '');
  const copyrightLines = (text.match(COPYRIGHT_LINE_PATTERN) ?? []).map((line) => line.trim());
  const paragraphs = text
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim());
  return { copyright: copyrightLines.join('\n'), terms: paragraphs.filter(Boolean).join('\n\n') };
}

function readPackageLicense(directory: string): LicensedWork {
  const { name, license = '', author = '' } = readManifest(directory);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  if (fileName) return { name, license, ...readLicenseFile(path.join(directory, fileName)) };
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author.name;
  return { name, license, copyright: authorName, terms: '' };
}

/** Follows Node's lookup. `require.resolve` cannot, because many packages do not export package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (fromDirectory === '.') throw new Error(`Package is not installed, name=${name}`);
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

function collectPackageLicenses(): LicensedWork[] {
  const directories = new Set(['.']);
  // A Set's iterator also visits the entries that are added during the loop.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !UNDISTRIBUTED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name)))
      .forEach((name) => directories.add(findPackageDirectory(name, directory)));
  }
  directories.delete('.');
  const worksByName = new Map([...directories].map(readPackageLicense).map((work) => [work.name, work]));
  return [...worksByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

/** Returns the model, the font and the native libraries, then the npm packages in name order. */
export function collectLicenses(): LicensedWork[] {
  const apache = {
    license: 'Apache-2.0',
    terms: readLicenseFile('node_modules/typescript/LICENSE.txt').terms,
  };
  const works = [
    { name: 'BlazePose (MediaPipe Pose)', copyright: 'Copyright Google LLC', ...apache },
    {
      name: 'Inter',
      license: 'OFL-1.1',
      ...readLicenseFile('node_modules/@expo-google-fonts/inter/LICENSE_FONT'),
    },
    { name: 'LiteRT (TensorFlow Lite)', copyright: 'Copyright The TensorFlow Authors', ...apache },
    { name: 'AndroidX', copyright: 'Copyright The Android Open Source Project', ...apache },
    ...collectPackageLicenses(),
  ];
  const mitTerms = readLicenseFile('node_modules/react/LICENSE').terms;
  const standardTerms: Record<string, string | undefined> = {
    'Apache-2.0': apache.terms,
    ISC: readLicenseFile('node_modules/semver/LICENSE').terms,
    '(MIT OR GPL-2.0)': mitTerms,
    MIT: mitTerms,
  };
  return works.map((work) => ({ ...work, terms: work.terms || (standardTerms[work.license] ?? '') }));
}
