import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Header, QuantityScope, Screen} from '../../components';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {ROUTES} from '../../navigation/routes';
import {AddLinesBar} from './AddLinesBar';
import {MessageForm} from './MessageForm';
import {ReviewList} from './ReviewList';
import {usePastedLines} from './usePastedLines';

export function PastedOrder({editor, purchases, clipboardText}) {
  const {t} = useTranslation('paste');
  const navigation = useNavigation();
  const {
    message,
    lines,
    isEditing,
    isDirty,
    editMessage,
    setMessage,
    reviewMessage,
    updateLine,
  } = usePastedLines({editor, purchases, clipboardText});
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  const openEditor = () =>
    leaveScreen(() =>
      navigation.popTo(ROUTES.orderEditor, {orderId: editor.orderId}),
    );

  if (isEditing) {
    return (
      <MessageForm
        message={message}
        onChange={setMessage}
        onSubmit={reviewMessage}
      />
    );
  }
  return (
    <QuantityScope>
      <Screen
        isScrollable={false}
        header={
          <Header
            title={t('title')}
            action={{label: t('common:edit'), onPress: editMessage}}
          />
        }
        footer={
          <AddLinesBar editor={editor} lines={lines} onAdded={openEditor} />
        }
      >
        <ReviewList editor={editor} lines={lines} onLineChange={updateLine} />
      </Screen>
    </QuantityScope>
  );
}
