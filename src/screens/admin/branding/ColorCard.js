import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  ErrorText,
  SpringPressable,
  Text,
  TextField,
} from '../../../components';
import {parseHexColor} from '../../../domain/brandColors';
import {radius, sizes, spacing, useThemedStyles} from '../../../theme';

function Swatch({label, color, isSelected, onPress}) {
  const styles = useThemedStyles(createStyles);

  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, isSelected && styles.selectedSwatch]}
    >
      <View style={[styles.swatchColor, {backgroundColor: color}]} />
    </SpringPressable>
  );
}

export function ColorCard({control, name, swatches}) {
  const {t} = useTranslation('admin');
  const styles = useThemedStyles(createStyles);
  const {field, fieldState} = useController({control, name});
  const label = t(`branding.${name}`);
  const selectedColor = parseHexColor(field.value);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text aria-hidden variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <TextField
          ref={field.ref}
          label={label}
          isLabelHidden
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          isInvalid={fieldState.invalid}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          containerStyle={styles.input}
        />
      </View>
      {fieldState.invalid && <ErrorText message={t('branding.colorInvalid')} />}
      <View
        role="radiogroup"
        aria-label={t('branding.swatches', {label})}
        style={styles.swatches}
      >
        {swatches.map(swatch => (
          <Swatch
            key={swatch.name}
            label={t(`branding.colors.${swatch.name}`)}
            color={swatch.color}
            isSelected={swatch.color === selectedColor}
            onPress={() => field.onChange(swatch.color)}
          />
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({colors, isDark}) =>
  StyleSheet.create({
    card: {gap: spacing.md},
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    label: {flex: 1},
    input: {width: 124},
    swatches: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      maxWidth: sizes.maxFormWidth,
    },
    swatch: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      padding: 2,
      borderWidth: 2,
      borderColor: colors.card,
      borderRadius: radius.round,
    },
    selectedSwatch: {borderColor: colors.text},
    swatchColor: {
      flex: 1,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: isDark ? colors.textSecondary : colors.border,
      borderRadius: radius.round,
    },
  });
