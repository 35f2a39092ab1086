import {StyleSheet} from 'react-native';
import {spacing, useThemedStyles} from '../../theme';
import {Card} from '../Card/Card';
import {FittedAmount} from '../FittedAmount/FittedAmount';
import {SpringPressable} from '../SpringPressable/SpringPressable';
import {Text} from '../Text/Text';

export function StatCard({label, value, isHighlighted, onPress, style}) {
  const styles = useThemedStyles(createStyles);
  const card = (
    <Card
      accessible={!onPress}
      style={[
        styles.card,
        isHighlighted && styles.highlightedCard,
        !onPress && style,
      ]}
    >
      <Text
        variant="caption"
        color={isHighlighted ? 'onSecondary' : 'textSecondary'}
      >
        {label}
      </Text>
      <FittedAmount
        amount={String(value)}
        variant="bodyStrong"
        color={isHighlighted ? 'onSecondary' : 'text'}
      />
    </Card>
  );

  if (!onPress) {
    return card;
  }
  return (
    <SpringPressable onPress={onPress} style={[styles.pressable, style]}>
      {card}
    </SpringPressable>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    pressable: {flexGrow: 1},
    card: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
    },
    highlightedCard: {
      borderColor: colors.secondary,
      backgroundColor: colors.secondary,
    },
  });
