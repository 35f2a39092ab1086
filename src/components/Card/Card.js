import {StyleSheet, View} from 'react-native';
import {radius, shadows, spacing, useThemedStyles} from '../../theme';

export function Card({style, ...viewProps}) {
  const styles = useThemedStyles(createStyles);

  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      padding: spacing.md,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
  });
