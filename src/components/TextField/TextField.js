import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {
  fonts,
  sizes,
  spacing,
  typography,
  useTheme,
  useThemedStyles,
} from '../../theme';
import {Field, FieldBox} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {IconButton} from '../IconButton/IconButton';
import {Text} from '../Text/Text';

const PASSWORD_INPUT_PROPS = {autoCapitalize: 'none', autoCorrect: false};

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  hint,
  icon,
  prefix,
  suffix,
  action,
  isPassword,
  containerStyle,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordAction = {
    icon: isPasswordVisible ? 'eyeSlash' : 'eye',
    label: t(isPasswordVisible ? 'hidePassword' : 'showPassword'),
    onPress: () => setIsPasswordVisible(!isPasswordVisible),
  };
  const trailingAction = isPassword ? passwordAction : action;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={isLabelHidden ? null : label}
      error={error}
      hint={hint}
      style={containerStyle}
    >
      <FieldBox isFocused={isFocused} isInvalid={isInvalid} style={boxStyle}>
        {icon && <Icon name={icon} color="textSecondary" />}
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isPasswordVisible}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.readOnly && styles.readOnlyInput,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        {trailingAction && (
          <IconButton
            variant="plain"
            color="textSecondary"
            style={styles.action}
            {...trailingAction}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      // The box's border shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    readOnlyInput: {color: colors.textSecondary},
    multilineInput: {paddingVertical: spacing.md, textAlignVertical: 'top'},
    action: {marginRight: -spacing.sm},
  });
