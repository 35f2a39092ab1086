import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components';

/**
 * Asks before the screen is removed while `isDirty`. Returns `leaveScreen`,
 * which runs a navigation callback without asking, for use after a save.
 */
export function useUnsavedChangesGuard(isDirty) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen(navigate) {
    isSavedRef.current = true;
    return navigate();
  };
}
