import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  BottomBar,
  Button,
  ButtonRow,
  ErrorText,
  ProgressBar,
  showToast,
  Text,
  useHasUnfinishedQuantity,
} from '../../../components';
import {findNextTarget} from '../../../domain/pricing';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRuleMessage} from '../../../hooks/useRuleMessage';
import {useStores} from '../../../hooks/useStores';
import {TotalRow, TotalsBreakdown} from '../OrderTotals';
import {useIsShortScreen} from './useIsShortScreen';

function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}

function TargetProgress({target}) {
  const {t} = useTranslation('orders');
  const {formatMoney, formatPercent} = useFormatters();
  const amount = formatMoney(target.remainingAmount);
  const isMinimum = target.type === 'minimum';
  const label = isMinimum
    ? t('editor.toMinimum', {amount})
    : t('editor.toTier', {amount, pct: formatPercent(target.pct)});

  return (
    <View style={styles.target}>
      <Text variant="captionStrong">{label}</Text>
      <ProgressBar fraction={target.fraction} label={label} />
    </View>
  );
}

export const SubmitBar = observer(function SubmitBar({editor}) {
  const {t} = useTranslation('orders');
  const {drafts} = useStores();
  const navigation = useNavigation();
  const getRuleMessage = useRuleMessage();
  const showError = useErrorToast();
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasUnfinishedQuantity = useHasUnfinishedQuantity();
  const {order, violation} = editor;
  if (!order) {
    return null;
  }
  const hasLines = order.lines.length > 0;
  const target = hasLines && findNextTarget(order, editor.policy);
  const disabledReason = hasUnfinishedQuantity
    ? t('common:quantity.unfinished')
    : violation && getRuleMessage(violation);

  function saveDraft() {
    drafts.closeDraft(order.id).then(() => {
      showToast({message: t('editor.draftSaved')});
      // After a double tap, the editor has already been left.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }, showError);
  }

  if (isKeyboardVisible) {
    return (
      <BottomBar>
        <TotalRow label={t('totals.total')} total={order.total} />
        <Button
          size="small"
          variant="tinted"
          label={t('common:done')}
          onPress={Keyboard.dismiss}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {target && <TargetProgress target={target} />}
      {hasLines && !isShortScreen && <TotalsBreakdown order={order} />}
      <TotalRow label={t('totals.total')} total={order.total} />
      {disabledReason && (
        <ErrorText
          message={disabledReason}
          variant="captionStrong"
          color={hasLines ? 'error' : 'textSecondary'}
        />
      )}
      <ButtonRow>
        <Button
          variant="tinted"
          label={t('editor.saveDraft')}
          onPress={saveDraft}
        />
        <Button
          label={t('editor.submit')}
          disabled={disabledReason !== null}
          isLoading={editor.isSubmitting}
          onPress={() => editor.submit().catch(showError)}
        />
      </ButtonRow>
    </BottomBar>
  );
});

const styles = StyleSheet.create({target: {gap: 6}});
