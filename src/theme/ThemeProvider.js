import {createContext, useContext, useMemo} from 'react';
import {createTheme} from './createTheme';

const ThemeContext = createContext(createTheme({}));

// One StyleSheet per theme and factory, shared by every instance of a component.
const stylesByTheme = new WeakMap();

export function useTheme() {
  return useContext(ThemeContext);
}

/** `createStyles` is the cache key, so it must be declared at module level. */
export function useThemedStyles(createStyles) {
  const theme = useTheme();
  if (!stylesByTheme.has(theme)) {
    stylesByTheme.set(theme, new WeakMap());
  }
  const stylesByFactory = stylesByTheme.get(theme);
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(theme));
  }
  return stylesByFactory.get(createStyles);
}

/** Providers nest: an omitted prop is inherited from the enclosing theme. */
export function ThemeProvider({
  primaryColor,
  secondaryColor,
  colorScheme,
  children,
}) {
  const {settings: inherited} = useTheme();
  const theme = useMemo(
    () =>
      createTheme({
        primaryColor: primaryColor ?? inherited.primaryColor,
        secondaryColor: secondaryColor ?? inherited.secondaryColor,
        colorScheme: colorScheme ?? inherited.colorScheme,
      }),
    [primaryColor, secondaryColor, colorScheme, inherited],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
