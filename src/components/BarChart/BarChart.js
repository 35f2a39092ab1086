import {Pressable, StyleSheet, View} from 'react-native';
import {spacing, useThemedStyles} from '../../theme';
import {Text} from '../Text/Text';

const CHART_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;
const DENSE_BAR_COUNT = 12;

/** `description` is the bar's spoken label. A bar may have an empty `label`. */
export function BarChart({bars, onSelect}) {
  const styles = useThemedStyles(createStyles);
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const isDense = bars.length > DENSE_BAR_COUNT;

  return (
    <View style={styles.chart}>
      {bars.map(bar => (
        <Pressable
          key={bar.key}
          role={onSelect ? 'button' : 'img'}
          aria-label={bar.description}
          onPress={() => onSelect?.(bar)}
          style={styles.column}
        >
          <View style={[styles.plot, isDense && styles.densePlot]}>
            <View
              style={[
                styles.bar,
                bar.isHighlighted && styles.highlightedBar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (bar.value / maxValue) * CHART_HEIGHT,
                  ),
                },
              ]}
            />
          </View>
          <Text
            variant={bar.isHighlighted ? 'badge' : 'footnote'}
            color={bar.isHighlighted ? 'text' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {bar.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    chart: {flexDirection: 'row'},
    column: {flex: 1, alignItems: 'center', gap: 6},
    plot: {
      alignSelf: 'stretch',
      justifyContent: 'flex-end',
      height: CHART_HEIGHT,
      paddingHorizontal: spacing.xs + 1,
    },
    densePlot: {paddingHorizontal: 1},
    bar: {borderRadius: spacing.sm, backgroundColor: colors.primaryMuted},
    highlightedBar: {backgroundColor: colors.primary},
    // Wider than a dense column, so that sparse labels are not wrapped.
    label: {width: 48, maxWidth: 48, pointerEvents: 'none'},
  });
