import {colord} from 'colord';
import fc from 'fast-check';
import {createTheme} from './createTheme';

const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryShade'],
  ['onSecondary', 'secondary'],
  ['primaryText', 'primaryTint'],
  ['primaryText', 'card'],
  ['primaryText', 'background'],
  ['text', 'primaryTint'],
  ['textSecondary', 'background'],
  ['textSecondary', 'input'],
  ['onInverseSecondary', 'inverse'],
];

const hexColor = fc
  .integer({min: 0, max: 0xffffff})
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

function findWeakPairs({colors}) {
  return TEXT_PAIRS.filter(
    ([text, background]) =>
      colord(colors[text]).contrast(colors[background]) < 4.5,
  );
}

describe.each(['light', 'dark'])('in %s mode', colorScheme => {
  it('keeps 4.5:1 text contrast for any brand colour', () => {
    fc.assert(
      fc.property(hexColor, color => {
        const theme = createTheme({
          primaryColor: color,
          secondaryColor: color,
          colorScheme,
        });

        expect(findWeakPairs(theme)).toEqual([]);
      }),
      {
        seed: 1,
        numRuns: 300,
        examples: [['#ffffff'], ['#000000'], ['#ffff00'], ['#808080']],
      },
    );
  });

  it('keeps 4.5:1 contrast in every status tone', () => {
    const {tones} = createTheme({colorScheme});

    const weakTones = Object.values(tones).filter(
      ({text, tint}) => colord(text).contrast(tint) < 4.5,
    );

    expect(weakTones).toEqual([]);
  });
});

it('uses a readable brand colour unchanged', () => {
  const {colors} = createTheme({primaryColor: '#1652F0'});

  expect(colors).toMatchObject({primary: '#1652f0', onPrimary: '#FFFFFF'});
});

it('puts dark text on a yellow brand instead of darkening the fill', () => {
  const {colors} = createTheme({primaryColor: '#F5C518'});

  expect(colors).toMatchObject({primary: '#f5c518', onPrimary: '#1E2433'});
});
