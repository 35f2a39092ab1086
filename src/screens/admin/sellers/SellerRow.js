import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Badge, ListRow, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme';

const STATUS_TONES = {
  active: 'success',
  invited: 'info',
  invitationExpired: 'warning',
  invitationUndelivered: 'error',
  removed: 'neutral',
};

export function SellerRow({seller, detail, onPress}) {
  const {t} = useTranslation('admin');
  const {formatRecentTime} = useFormatters();
  const {status, lastSyncAt, invitedAt} = seller;

  function describeActivity() {
    const hasJoined = status === 'active' || status === 'removed';
    if (!hasJoined && invitedAt) {
      return t('sellers.invitedAt', {time: formatRecentTime(invitedAt)});
    }
    return lastSyncAt
      ? t('sellers.lastSync', {time: formatRecentTime(lastSyncAt)})
      : t('sellers.neverSynced');
  }

  return (
    <ListRow
      accessible
      leading={<Avatar name={seller.name} />}
      title={seller.name}
      subtitle={detail}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    >
      <View style={styles.status}>
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`sellers.status.${status}`)}
        />
        <Text variant="footnote" color="textSecondary">
          {describeActivity()}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
