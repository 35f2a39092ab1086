import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../theme';

export function Divider({style}) {
  const styles = useThemedStyles(createStyles);

  return <View style={[styles.divider, style]} />;
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    divider: {height: 1, backgroundColor: colors.divider},
  });
