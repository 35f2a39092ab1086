import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../theme';
import {TextField} from '../TextField/TextField';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const clearAction = {
    icon: 'close',
    label: t('clearSearch'),
    onPress: () => onChangeText(''),
  };

  return (
    <TextField
      role="searchbox"
      label={placeholder}
      isLabelHidden
      icon="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      action={value ? clearAction : null}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      containerStyle={style}
      boxStyle={styles.box}
      {...inputProps}
    />
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    box: {backgroundColor: colors.card},
  });
