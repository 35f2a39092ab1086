import {zodResolver} from '@hookform/resolvers/zod';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormTextField,
  Notice,
  Sheet,
  showToast,
} from '../../components';
import {mirrorEmailSchema} from '../../domain/mirrorEmail';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useStores} from '../../hooks/useStores';

export const EmailSheet = observer(function EmailSheet({
  orderId,
  initialRecipient,
  onClose,
}) {
  const {t} = useTranslation('mirror');
  const getErrorMessage = useErrorMessage();
  const {mirrorEmails, sync} = useStores();
  const [saveError, setSaveError] = useState(null);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(mirrorEmailSchema),
    defaultValues: {to: initialRecipient},
  });

  const queueEmail = handleSubmit(async ({to}) => {
    try {
      await mirrorEmails.queueEmail(orderId, to);
      showToast({message: t('email.queued'), tone: 'success'});
      onClose();
    } catch (error) {
      setSaveError(error);
    }
  });

  return (
    <Sheet
      isVisible
      title={t('email.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('email.send')}
          icon="send"
          isLoading={formState.isSubmitting}
          onPress={queueEmail}
        />
      }
    >
      <FormTextField
        control={control}
        name="to"
        label={t('email.recipient')}
        placeholder={t('email.placeholder')}
        hint={t(
          initialRecipient ? 'email.replyHint' : 'email.missingAddressHint',
        )}
        translateError={code => t(`email.${code}`)}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!initialRecipient}
        returnKeyType="send"
        onSubmitEditing={queueEmail}
      />
      {!sync.isOnline && (
        <Notice tone="warning" icon="offline" message={t('email.offline')} />
      )}
      {saveError && <Notice message={getErrorMessage(saveError)} />}
    </Sheet>
  );
});
