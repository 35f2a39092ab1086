import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {radius, spacing, useTheme, useThemedStyles} from '../../theme';
import {FittedAmount} from '../FittedAmount/FittedAmount';
import {Text} from '../Text/Text';

export function SalesCard({label, amount, caption, style}) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const gradientId = useId();

  return (
    <View accessible style={[styles.card, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.primary} />
              <Stop offset="1" stopColor={colors.primaryShade} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Text variant="captionStrong" color="onPrimary">
        {label}
      </Text>
      <FittedAmount amount={amount} variant="display" color="onPrimary" />
      {caption ? (
        <View style={styles.caption}>
          <Text variant="badge" color="onPrimary">
            {caption}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      justifyContent: 'space-between',
      gap: spacing.sm,
      padding: spacing.lg,
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: colors.primary,
    },
    caption: {
      alignSelf: 'flex-start',
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radius.round,
      backgroundColor: colors.primaryShade,
    },
  });
