import {Text as NativeText, StyleSheet} from 'react-native';
import {typography, useTheme} from '../../theme';

/** `color` is a theme colour name or a colour taken from the theme. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}) {
  const {colors} = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        {color: colors[color] ?? color, textAlign: align},
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: {fontVariant: ['tabular-nums']},
});
