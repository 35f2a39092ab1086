import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Text} from '../Text/Text';

export function SectionTitle({title, isSubtle, style}) {
  return (
    <Text
      role="heading"
      variant={isSubtle ? 'captionStrong' : 'heading'}
      color={isSubtle ? 'textSecondary' : 'text'}
      style={[styles.title, style]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: spacing.xs},
});
