import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {useStores} from '../../hooks/useStores';
import {Notice} from '../Notice/Notice';

export const OfflineBanner = observer(function OfflineBanner({style}) {
  const {t} = useTranslation();
  const {sync} = useStores();

  if (sync.isOnline) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="offline"
      message={t('offline.banner', {count: sync.pendingUploadCount})}
      style={style}
    />
  );
});
