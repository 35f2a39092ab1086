import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Icon} from '../Icon/Icon';
import {SpringPressable} from '../SpringPressable/SpringPressable';
import {Text} from '../Text/Text';

/** `children` are shown under the subtitle. */
export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  hasChevron,
  style,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? SpringPressable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevronRight" size={16} color="textSecondary" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});
