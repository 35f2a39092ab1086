import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextField} from '../../../components';
import {findNotesViolation} from '../../../domain/orderRules';
import {useRuleMessage} from '../../../hooks/useRuleMessage';
import {useThemedStyles} from '../../../theme';

export const NotesField = observer(function NotesField({editor}) {
  const {t} = useTranslation('orders');
  const styles = useThemedStyles(createStyles);
  const getRuleMessage = useRuleMessage();
  // Text that could not be saved stays in the field, beside the cause.
  const [failedEdit, setFailedEdit] = useState(null);

  function saveNotes(text) {
    setFailedEdit(null);
    editor.setNotes(text).catch(error => setFailedEdit({text, error}));
  }

  const notes = failedEdit?.text ?? editor.notes;
  const error = failedEdit?.error ?? findNotesViolation(notes);
  return (
    <TextField
      label={t('notes')}
      isLabelHidden
      placeholder={t('notes')}
      multiline
      // iOS scrolls the list to a focused multiline field only if the field does not scroll.
      scrollEnabled={false}
      value={notes}
      onChangeText={saveNotes}
      error={error ? getRuleMessage(error) : undefined}
      boxStyle={styles.box}
    />
  );
});

const createStyles = ({colors}) =>
  StyleSheet.create({box: {backgroundColor: colors.card}});
