import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components';
import {useErrorToast} from './useErrorToast';
import {useStores} from './useStores';

/** Returns a function that confirms, warns about pending uploads and signs out. */
export function useSignOut() {
  const {t} = useTranslation('auth');
  const stores = useStores();
  const confirm = useConfirm();
  const showError = useErrorToast();

  return async function signOut() {
    const count = stores.sync?.pendingUploadCount ?? 0;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        count > 0 ? t('signOut.pendingWarning', {count}) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await stores.session.signOut().catch(showError);
    }
  };
}
