import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  CardListItem,
  IconTile,
  Text,
  VirtualList,
} from '../../../components';
import {ROUTES} from '../../../navigation/routes';
import {spacing} from '../../../theme';
import {TotalsBreakdown} from '../OrderTotals';
import {CustomerCard} from './CustomerCard';
import {DraftNotices} from './DraftNotices';
import {LineRow} from './LineRow';
import {LineSheet} from './LineSheet';
import {NotesField} from './NotesField';
import {useIsShortScreen} from './useIsShortScreen';

function AddItemsRow({hasLines}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const variant = hasLines ? 'text' : 'tinted';

  return (
    <CardListItem isFirst={!hasLines} isLast>
      {!hasLines && (
        <View style={styles.emptyMessage}>
          <IconTile icon="cart" size={56} isRound />
          <Text variant="heading">{t('editor.emptyTitle')}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('editor.emptyMessage')}
          </Text>
        </View>
      )}
      <View style={hasLines ? styles.addLinks : styles.addButtons}>
        <Button
          variant={variant}
          icon="addCircle"
          label={t('editor.addItems')}
          onPress={() =>
            navigation.popTo(ROUTES.tabs, {screen: ROUTES.catalog})
          }
        />
        <Button
          variant={variant}
          icon="paste"
          label={t('editor.pasteOrder')}
          onPress={() => navigation.navigate(ROUTES.pasteOrder)}
        />
      </View>
    </CardListItem>
  );
}

const BreakdownCard = observer(function BreakdownCard({editor}) {
  return (
    editor.order && (
      <Card>
        <TotalsBreakdown order={editor.order} />
      </Card>
    )
  );
});

const QuoteButton = observer(function QuoteButton({editor}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();

  return (
    !editor.violation && (
      <Button
        variant="text"
        icon="send"
        label={t('editor.sendQuote')}
        onPress={() =>
          navigation.navigate(ROUTES.sendMirror, {orderId: editor.orderId})
        }
      />
    )
  );
});

/** Observes only the list of item ids; each row observes its own line. */
export const LineList = observer(function LineList({editor}) {
  const [editedItemId, setEditedItemId] = useState(null);
  const isShortScreen = useIsShortScreen();
  const renderLine = useCallback(
    ({item: itemId, index}) => (
      <CardListItem isFirst={index === 0}>
        <LineRow editor={editor} itemId={itemId} onEdit={setEditedItemId} />
      </CardListItem>
    ),
    [editor],
  );

  return (
    <>
      <VirtualList
        data={editor.itemIds}
        renderItem={renderLine}
        keyExtractor={itemId => itemId}
        ListHeaderComponent={
          <View style={styles.header}>
            <CustomerCard editor={editor} />
            <DraftNotices editor={editor} />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <AddItemsRow hasLines={editor.itemIds.length > 0} />
            <NotesField editor={editor} />
            {isShortScreen && <BreakdownCard editor={editor} />}
            <QuoteButton editor={editor} />
          </View>
        }
      />
      {editedItemId && (
        <LineSheet
          editor={editor}
          itemId={editedItemId}
          onClose={() => setEditedItemId(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {gap: spacing.md},
  emptyMessage: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg},
  addLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  addButtons: {gap: spacing.sm, paddingVertical: spacing.md},
});
