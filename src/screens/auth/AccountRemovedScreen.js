import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {CardList, EmptyState, Notice, Screen} from '../../components';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useStores} from '../../hooks/useStores';
import {PendingUploadRow} from '../menu/PendingUploadRow';

export const AccountRemovedScreen = observer(function AccountRemovedScreen() {
  const {t} = useTranslation('auth');
  const {session, sync} = useStores();
  const getErrorMessage = useErrorMessage();
  const removal = useMutation({
    mutationFn: () => session.confirmRemoval(),
  });

  return (
    <Screen isScrollable={false}>
      <EmptyState
        icon="userRemove"
        tone="error"
        title={t('removed.title')}
        message={t('removed.message', {companyName: session.company.name})}
        action={{
          label: t('removed.action'),
          variant: 'danger',
          isLoading: removal.isPending,
          onPress: () => removal.mutate(),
        }}
      >
        {sync.pendingUploadCount > 0 && (
          <>
            <Notice
              tone="warning"
              icon="warning"
              message={t('removed.pendingWarning', {
                count: sync.pendingUploadCount,
              })}
            />
            <CardList>
              {sync.pendingUploads.map(upload => (
                <PendingUploadRow key={upload.id} upload={upload} />
              ))}
            </CardList>
          </>
        )}
        {removal.error && <Notice message={getErrorMessage(removal.error)} />}
      </EmptyState>
    </Screen>
  );
});
