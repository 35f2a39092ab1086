import {StyleSheet, View} from 'react-native';
import {radius, useTheme, useThemedStyles} from '../../theme';

export function ProgressBar({fraction, label, tone = 'primary'}) {
  const {tones} = useTheme();
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: tones[tone].text},
        ]}
      />
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radius.round,
      backgroundColor: colors.border,
    },
    fill: {height: '100%', borderRadius: radius.round},
  });
