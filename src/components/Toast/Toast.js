import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import {
  createTheme,
  radius,
  shadows,
  sizes,
  spacing,
  useThemedStyles,
} from '../../theme';
import {Icon} from '../Icon/Icon';
import {SpringPressable} from '../SpringPressable/SpringPressable';
import {Text} from '../Text/Text';

const TONE_ICONS = {
  success: 'check',
  error: 'danger',
  warning: 'warning',
  neutral: 'info',
};
// The toast is dark in both colour schemes.
const ICON_TONES = createTheme({colorScheme: 'dark'}).tones;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export function showToast({message, tone = 'success', action}) {
  AccessibilityInfo.announceForAccessibility(message);
  ToastMessage.show({
    type: 'message',
    props: {message, tone, action},
    visibilityTime:
      action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

function Toast({message, tone, action}) {
  const styles = useThemedStyles(createStyles);

  function handleActionPress() {
    ToastMessage.hide();
    action.onPress();
  }

  return (
    <View style={[styles.toast, !action && styles.passive]}>
      <Icon
        name={TONE_ICONS[tone]}
        variant="Bold"
        size={22}
        color={ICON_TONES[tone].text}
      />
      <Text variant="captionStrong" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <SpringPressable onPress={handleActionPress} style={styles.action}>
          <Text
            variant="bodyStrong"
            color="onInverse"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </SpringPressable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where screen readers would find it.
const TOAST_CONFIG = {
  message: ({isVisible, props}) => (isVisible ? <Toast {...props} /> : null),
};

/** Toasts appear under the header, clear of its buttons, the keyboard and the bottom bars. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <ToastMessage
      config={TOAST_CONFIG}
      type="message"
      topOffset={insets.top + sizes.header}
    />
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      width: '92%',
      maxWidth: sizes.maxFormWidth,
      minHeight: sizes.button,
      paddingHorizontal: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.inverse,
      boxShadow: shadows.raised,
    },
    // The content under a toast without an action stays usable.
    passive: {pointerEvents: 'none'},
    message: {flex: 1, paddingVertical: spacing.sm},
    action: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.xs,
    },
    actionLabel: {textDecorationLine: 'underline'},
  });
