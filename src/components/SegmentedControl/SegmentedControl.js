import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing, useThemedStyles} from '../../theme';
import {SpringPressable} from '../SpringPressable/SpringPressable';
import {Text} from '../Text/Text';

export function SegmentedControl({options, value, onChange, label}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors, tones, isDark}) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.control,
      backgroundColor: tones.neutral.tint,
    },
    segment: {flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs},
    thumb: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.control - spacing.xs,
    },
    selectedThumb: {backgroundColor: isDark ? colors.inverse : colors.card},
  });
