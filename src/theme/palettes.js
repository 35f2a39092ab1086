export const WHITE = '#FFFFFF';
export const INK = '#1E2433';

export const DEFAULT_BRAND = {
  primaryColor: '#007AFF',
  secondaryColor: '#FF9500',
};

export const BRAND_SWATCHES = {
  primary: [
    {name: 'blue', color: '#1652F0'},
    {name: 'green', color: '#0B7A55'},
    {name: 'red', color: '#C9271E'},
    {name: 'purple', color: '#7A3FE0'},
    {name: 'brown', color: '#C25700'},
    {name: 'black', color: '#1E2433'},
  ],
  secondary: [
    {name: 'orange', color: '#FF9500'},
    {name: 'turquoise', color: '#2EC4CE'},
    {name: 'yellow', color: '#F5C518'},
    {name: 'pink', color: '#FF7AA8'},
    {name: 'lime', color: '#8BD346'},
    {name: 'lavender', color: '#A2AEDC'},
  ],
};

const SHARED_COLORS = {
  // Logos are designed for paper, so they stay on white in dark mode.
  logoBackground: WHITE,
  onInverse: WHITE,
  onInverseSecondary: '#C9CEDC',
  successFill: '#0B7A43',
  onSuccessFill: WHITE,
};

export const PALETTES = {
  light: {
    colors: {
      ...SHARED_COLORS,
      background: '#F9F9FF',
      card: WHITE,
      input: '#F6F7F9',
      border: '#E2E5EE',
      divider: '#EEF0F6',
      text: INK,
      textSecondary: '#666D80',
      overlay: 'rgba(30, 36, 51, 0.5)',
      inverse: INK,
    },
    tones: {
      info: {text: '#1652F0', tint: '#EAEFFE'},
      success: {text: '#0B7A43', tint: '#E3F7EC'},
      warning: {text: '#935700', tint: '#FFF3DC'},
      error: {text: '#C9271E', tint: '#FFE9E7'},
      neutral: {text: '#565E72', tint: '#EEF0F6'},
    },
  },
  dark: {
    colors: {
      ...SHARED_COLORS,
      background: '#10131C',
      card: '#1B2030',
      input: '#242A3C',
      border: '#313850',
      divider: '#262C3F',
      text: '#F2F4FA',
      textSecondary: '#A4ABBF',
      overlay: 'rgba(0, 0, 0, 0.65)',
      inverse: '#39415C',
    },
    tones: {
      info: {text: '#9DB8FF', tint: '#1A2B5A'},
      success: {text: '#6FDDA2', tint: '#143325'},
      warning: {text: '#FFC566', tint: '#3A2C10'},
      error: {text: '#FF968F', tint: '#411C1B'},
      neutral: {text: '#B9C0D3', tint: '#2A3044'},
    },
  },
};
