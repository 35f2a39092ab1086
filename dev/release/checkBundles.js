import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import execa from 'execa';
import {TEST_LOGINS, TEST_PASSWORD} from '../data/logins';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from '../stack/paths';
import {reportError} from '../stack/SetupError';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'release');
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'benchmarks'];
const DEVELOPMENT_TEXTS = [
  TEST_PASSWORD,
  ...TEST_LOGINS.map(login => login.email),
];
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

async function createBundle(platform, bundlePath) {
  await execa(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {cwd: ROOT_DIRECTORY, preferLocal: true},
  );
}

function isDevelopmentFile(sourcePath) {
  const [topDirectory] = path
    .relative(ROOT_DIRECTORY, sourcePath)
    .split(path.sep);
  return (
    DEVELOPMENT_DIRECTORIES.includes(topDirectory) ||
    sourcePath.endsWith('.test.js')
  );
}

async function checkContents(bundlePath) {
  const {sources} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(path.join(ROOT_DIRECTORY, 'index.js'))) {
    throw new Error(
      `The source map of ${bundlePath} does not list index.js by its absolute path`,
    );
  }
  const code = await readFile(bundlePath, 'utf8');
  const findings = [
    ...sources.filter(isDevelopmentFile),
    ...DEVELOPMENT_TEXTS.filter(text => code.includes(text)),
  ];
  if (findings.length > 0) {
    throw new Error(
      `${bundlePath} contains development code or data: ${findings.join(', ')}`,
    );
  }
}

/** Compiles as the native builds do. Resolves to the bytecode's size in bytes. */
async function compileBytecode(bundlePath) {
  const hermesc = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  await execa(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return (await stat(bytecodePath)).size;
}

async function checkBundles() {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const platform of ['android', 'ios']) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
    await createBundle(platform, bundlePath);
    await checkContents(bundlePath);
    const byteCount = await compileBytecode(bundlePath);
    console.log(
      `${platform}: no development code; ${(byteCount / 1e6).toFixed(1)} MB of Hermes bytecode`,
    );
  }
}

checkBundles().catch(reportError);
