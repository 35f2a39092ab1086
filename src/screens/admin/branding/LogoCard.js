import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CardList,
  IconButton,
  IconTile,
  ListRow,
  Notice,
  showToast,
  useConfirm,
} from '../../../components';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useServices, useStores} from '../../../hooks/useStores';
import {removeLogo, uploadLogo} from '../../../services/api/branding';

/** A logo is saved as soon as it is picked, apart from the colours. */
export const LogoCard = observer(function LogoCard() {
  const {t} = useTranslation('admin');
  const {api, session} = useStores();
  const {imagePicker} = useServices();
  const getErrorMessage = useErrorMessage('admin');
  const confirm = useConfirm();
  const hasLogo = Boolean(session.company.logoUrl);

  /** Resolves to the picker's status. */
  async function pickLogo() {
    const {status, file} = await imagePicker.pickImage();
    if (status === 'picked') {
      await session.setCompany(await uploadLogo(api, file));
      showToast({message: t('logo.updated')});
    }
    return status;
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('logo.removeTitle'),
      message: t('logo.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.setCompany(await removeLogo(api));
    }
  }

  const mutation = useMutation({mutationFn: runTask => runTask()});

  return (
    <>
      <CardList>
        <ListRow
          leading={<IconTile icon="imageAdd" size={44} />}
          title={t('logo.title')}
          subtitle={t('logo.formats')}
          trailing={
            <>
              <Button
                variant="text"
                label={t(hasLogo ? 'logo.change' : 'logo.add')}
                aria-label={t(hasLogo ? 'logo.changeLabel' : 'logo.addLabel')}
                isLoading={mutation.isPending}
                onPress={() => mutation.mutate(pickLogo)}
              />
              {hasLogo && !mutation.isPending && (
                <IconButton
                  icon="trash"
                  variant="plain"
                  color="textSecondary"
                  label={t('logo.removeLabel')}
                  onPress={() => mutation.mutate(confirmRemoval)}
                />
              )}
            </>
          }
        />
      </CardList>
      {mutation.data === 'denied' && (
        <Notice
          icon="image"
          title={t('logo.unchanged')}
          message={t('logo.denied')}
        />
      )}
      {mutation.error && (
        <Notice
          icon="warning"
          title={t('logo.unchanged')}
          message={getErrorMessage(mutation.error)}
        />
      )}
    </>
  );
});
