import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {radius, shadows, spacing, useThemedStyles} from '../../theme';
import {Button} from '../Button/Button';
import {Overlay} from '../Overlay/Overlay';
import {Text} from '../Text/Text';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <Overlay isVisible onClose={() => onAnswer(false)} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.group}>
          <Text role="heading" variant="amount" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View style={styles.group}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="text"
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </Overlay>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    overlay: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
    },
    dialog: {
      gap: 20,
      width: '100%',
      maxWidth: 360,
      maxHeight: '90%',
      padding: spacing.xl,
      paddingBottom: spacing.md,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
      boxShadow: shadows.raised,
    },
    group: {gap: spacing.sm},
  });
