export {createTheme} from './createTheme';
export {BRAND_SWATCHES} from './palettes';
export {ThemeProvider, useTheme, useThemedStyles} from './ThemeProvider';
export {
  fonts,
  radius,
  shadows,
  sizes,
  spacing,
  SPRING_CONFIG,
  typography,
} from './tokens';
