import {StyleSheet, View} from 'react-native';
import {radius, useThemedStyles} from '../../theme';
import {Text} from '../Text/Text';

/** Skips lower-case particles, so "Café do Largo" gives "CL". */
function getInitials(name) {
  const letters = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const capitals = letters.filter(letter => letter === letter.toUpperCase());
  const initials = capitals.length > 0 ? capitals : letters;
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({name, size = 44}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      <Text
        variant={size > 48 ? 'heading' : 'bodyStrong'}
        color="primaryText"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.primaryTint,
    },
  });
