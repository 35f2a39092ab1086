import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, SpringPressable, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useLoad} from '../../hooks/useLoad';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {radius, shadows, sizes, spacing, useThemedStyles} from '../../theme';

const OrderBar = observer(function OrderBar({editor}) {
  const {t} = useTranslation('orders');
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const {orders} = useStores();
  const isCompact = useIsCompact();
  const {orderId} = editor;
  // After a failed load the bar keeps the stored summary and the editor reports it.
  useLoad(useCallback(() => editor.load(), [editor]));

  const summary = orders.draftSummaries.find(({id}) => id === orderId);
  if (!summary) {
    return null;
  }
  const {customerName} = summary;
  const total = formatMoney((editor.order ?? summary).total);
  const itemCount = t('common:itemCount', {
    count: editor.order?.lines.length ?? summary.lineCount,
  });

  return (
    <View style={styles.frame}>
      <SpringPressable
        aria-label={t('bar.open', {customerName, itemCount, total})}
        onPress={() => navigation.navigate(ROUTES.orderEditor, {orderId})}
        style={styles.bar}
      >
        {!isCompact && (
          <Icon name="cart" variant="Bulk" size={24} color="onInverse" />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" color="onInverse" numberOfLines={1}>
            {customerName}
          </Text>
          <Text variant="caption" color="onInverseSecondary">
            {itemCount}
          </Text>
        </View>
        <Text
          variant={isCompact ? 'bodyStrong' : 'heading'}
          color="onInverse"
          isTabular
        >
          {total}
        </Text>
        <Icon name="chevronRight" size={16} color="onInverseSecondary" />
      </SpringPressable>
    </View>
  );
});

export const ActiveOrderBar = observer(function ActiveOrderBar() {
  const {activeEditor} = useStores().drafts;

  return activeEditor && <OrderBar editor={activeEditor} />;
});

const createStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.sm,
      backgroundColor: colors.background,
    },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      minHeight: 56,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.inverse,
      boxShadow: shadows.raised,
    },
    texts: {flex: 1},
  });
