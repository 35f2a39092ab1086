import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme';
import {Icon} from '../Icon/Icon';

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isSolid,
  isRound,
}) {
  const {colors, tones} = useTheme();
  const {text, tint} = isSolid
    ? {text: colors.onPrimary, tint: colors.primary}
    : tones[tone];
  // The Bulk magnifier is a plain disc.
  const tintedVariant = icon === 'search' ? 'TwoTone' : 'Bulk';
  const borderRadius = size * (isRound ? 0.5 : 0.28);

  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius, backgroundColor: tint},
      ]}
    >
      <Icon
        name={icon}
        variant={isSolid ? 'Bold' : tintedVariant}
        size={Math.round(size * 0.54)}
        color={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
