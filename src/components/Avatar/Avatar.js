import {StyleSheet, View} from 'react-native';
import {radius, useThemedStyles} from '../../theme';
import {Text} from '../Text/Text';

function getInitials(name) {
  const initials = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first = '', ...rest] = initials;
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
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
