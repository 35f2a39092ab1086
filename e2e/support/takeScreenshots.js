import path from 'node:path';
import {parseArgs} from 'node:util';
import execa from 'execa';
import {BUILD_DIRECTORY} from '../../dev/stack/paths';

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    size: {type: 'string', default: '390x844'},
    scale: {type: 'string', default: '2'},
    language: {type: 'string', default: 'en-US'},
    dark: {type: 'boolean', default: false},
    brand: {type: 'string'},
    'large-text': {type: 'boolean', default: false},
    output: {
      type: 'string',
      default: path.join(BUILD_DIRECTORY, 'screenshots'),
    },
  },
});

const [width, height] = values.size.split('x').map(Number);
const sceneOptions = {
  viewport: {width, height},
  deviceScaleFactor: Number(values.scale),
  locale: values.language,
  colorScheme: values.dark ? 'dark' : 'light',
  companyOverrides: values.brand ? {primaryColor: values.brand} : {},
  isLargeText: values['large-text'],
  screenshotDirectory: path.resolve(values.output),
};

const filterArgs =
  positionals.length > 0 ? ['--grep', positionals.join('|')] : [];
const {exitCode} = execa.sync(
  'playwright',
  ['test', '--project=screenshots', ...filterArgs],
  {
    env: {SCENE_OPTIONS: JSON.stringify(sceneOptions)},
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  },
);
console.log(`Screenshots are in ${sceneOptions.screenshotDirectory}`);
process.exitCode = exitCode;
