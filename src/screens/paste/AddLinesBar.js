import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  BottomBar,
  Button,
  Text,
  useConfirm,
  useHasUnfinishedQuantity,
} from '../../components';
import {useErrorToast} from '../../hooks/useErrorToast';
import {spacing} from '../../theme';

function isUndecided({status, selection, isSkipped}) {
  return status === 'uncertain' && !selection && !isSkipped;
}

export const AddLinesBar = observer(function AddLinesBar({
  editor,
  lines,
  onAdded,
}) {
  const {t} = useTranslation('paste');
  const confirm = useConfirm();
  const showError = useErrorToast();
  const hasUnfinishedQuantity = useHasUnfinishedQuantity();
  const [isAdding, setIsAdding] = useState(false);
  const requests = lines.filter(({status}) => status !== 'conversation');
  const entries = requests
    .filter(line => line.selection && !line.isSkipped)
    .map(line => line.selection);
  const undecidedCount = requests.filter(isUndecided).length;
  const omittedCount = requests.length - entries.length;

  function describeStatus() {
    if (hasUnfinishedQuantity) {
      return t('common:quantity.unfinished');
    }
    return undecidedCount > 0
      ? t('undecided.status', {count: undecidedCount})
      : t('omitted', {count: omittedCount});
  }

  function confirmOmission() {
    return confirm({
      title: t('undecided.title', {count: undecidedCount}),
      message: t('undecided.message'),
      confirmLabel: t('undecided.confirm'),
      cancelLabel: t('undecided.cancel'),
    });
  }

  async function addEntries() {
    if (undecidedCount > 0 && !(await confirmOmission())) {
      return;
    }
    setIsAdding(true);
    await editor.addItems(entries).then(onAdded, error => {
      setIsAdding(false);
      showError(error);
    });
  }

  return (
    <BottomBar>
      <View aria-live="polite" style={styles.status}>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.customerName}
        >
          {editor.draft?.customerName}
        </Text>
        <Text
          variant="captionStrong"
          color={
            omittedCount > 0 || hasUnfinishedQuantity ? 'warning' : 'success'
          }
        >
          {describeStatus()}
        </Text>
      </View>
      <Button
        icon="cart"
        iconVariant="Bold"
        label={t('addItems', {count: entries.length})}
        disabled={entries.length === 0 || hasUnfinishedQuantity}
        isLoading={isAdding}
        onPress={addEntries}
      />
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  status: {flexDirection: 'row', gap: spacing.md},
  customerName: {flex: 1},
});
