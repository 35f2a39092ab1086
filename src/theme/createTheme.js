import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import {DEFAULT_BRAND, INK, PALETTES, WHITE} from './palettes';

extend([a11yPlugin]);

const TEXT_CONTRAST = 4.5;
// Below this contrast with white, a fill is light enough to take dark text.
const LIGHT_FILL_CONTRAST = 3.3;
// Above this contrast with white, a fill is too dark to have a darker shade.
const NEAR_BLACK_CONTRAST = 14;
const LIGHTNESS_STEP = 0.01;
// Multiplies the opacity of a light brand colour's tints, which would be invisible.
const LIGHT_FILL_TINT_FACTOR = 2.2;
const SCHEME_SETTINGS = {
  light: {
    fillContrast: 1.4,
    brandTextContrast: TEXT_CONTRAST,
    tintOpacity: 0.09,
    mutedOpacity: 0.2,
  },
  dark: {
    fillContrast: 2,
    brandTextContrast: 6.5,
    tintOpacity: 0.22,
    mutedOpacity: 0.42,
  },
};

/** Lightens or darkens `color` until it has `minContrast` against `background`. */
function ensureContrast(color, background, minContrast) {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let adjustedColor = colord(color).toHex();
  let lightnessChange = 0;
  while (colord(adjustedColor).contrast(background) < minContrast) {
    // Each attempt starts from `color`, since repeated rounding shifts the hue.
    lightnessChange += step;
    adjustedColor = colord(color).lighten(lightnessChange).toHex();
  }
  return adjustedColor;
}

function blendColors(color, background, opacity) {
  const top = colord(color).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = channel =>
    top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({
    r: blendChannel('r'),
    g: blendChannel('g'),
    b: blendChannel('b'),
  }).toHex();
}

/**
 * Returns the fill closest to `brandColor` that is visible on `card`, its text
 * colour, and a shade of the fill on which that text is readable too.
 */
function deriveFill(brandColor, card, fillContrast) {
  const visibleFill = ensureContrast(brandColor, card, fillContrast);
  const isLightFill = colord(visibleFill).contrast(WHITE) < LIGHT_FILL_CONTRAST;
  const text = isLightFill ? INK : WHITE;
  const fill = ensureContrast(visibleFill, text, TEXT_CONTRAST);
  const isNearBlack = colord(fill).contrast(WHITE) > NEAR_BLACK_CONTRAST;
  const shade = colord(fill)
    .lighten(isLightFill || isNearBlack ? 0.12 : -0.12)
    .toHex();
  return {fill, text, shade};
}

export function createTheme({
  primaryColor = DEFAULT_BRAND.primaryColor,
  secondaryColor = DEFAULT_BRAND.secondaryColor,
  colorScheme = 'light',
}) {
  const {colors, tones} = PALETTES[colorScheme];
  const {fillContrast, brandTextContrast, tintOpacity, mutedOpacity} =
    SCHEME_SETTINGS[colorScheme];
  const primary = deriveFill(primaryColor, colors.card, fillContrast);
  const secondary = deriveFill(secondaryColor, colors.card, fillContrast);
  const tintFactor =
    colorScheme === 'light' && primary.text === INK
      ? LIGHT_FILL_TINT_FACTOR
      : 1;
  const createTint = opacity =>
    blendColors(primary.fill, colors.card, opacity * tintFactor);
  const primaryTint = createTint(tintOpacity);
  const primaryText = [primaryTint, colors.input].reduce(
    (color, background) => ensureContrast(color, background, brandTextContrast),
    primary.fill,
  );

  return {
    settings: {primaryColor, secondaryColor, colorScheme},
    isDark: colorScheme === 'dark',
    tones: {...tones, primary: {text: primaryText, tint: primaryTint}},
    colors: {
      ...colors,
      primary: primary.fill,
      primaryShade: primary.shade,
      onPrimary: primary.text,
      primaryText,
      primaryTint,
      primaryMuted: createTint(mutedOpacity),
      secondary: secondary.fill,
      onSecondary: secondary.text,
      success: tones.success.text,
      warning: tones.warning.text,
      error: tones.error.text,
    },
  };
}
