import {StyleSheet} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {spacing} from '../../theme';
import {IconTile} from '../IconTile/IconTile';
import {ListRow} from '../ListRow/ListRow';
import {Text} from '../Text/Text';

export function MenuRow({icon, tone, label, value, onPress}) {
  const isCompact = useIsCompact();

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      title={label}
      subtitle={isCompact && value}
      trailing={
        value && !isCompact ? (
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            style={styles.value}
          >
            {value}
          </Text>
        ) : null
      }
      hasChevron={Boolean(onPress)}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  value: {maxWidth: '40%'},
});
