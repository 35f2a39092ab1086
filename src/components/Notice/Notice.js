import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radius, sizes, spacing, useTheme} from '../../theme';
import {Icon} from '../Icon/Icon';
import {SpringPressable} from '../SpringPressable/SpringPressable';
import {Text} from '../Text/Text';

/** An inline message. `action` is its one-tap fix. */
export function Notice({tone = 'error', icon, title, message, action, style}) {
  const {text, tint} = useTheme().tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, {backgroundColor: tint}, style]}>
      <View style={[styles.body, Boolean(title) && styles.titledBody]}>
        {icon && <Icon name={icon} size={18} color={text} />}
        <View
          accessible
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          style={styles.texts}
        >
          {title ? (
            <Text variant="captionStrong" color={text}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'captionStrong'} color={text}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <SpringPressable onPress={action.onPress} style={styles.action}>
          <Text
            variant="captionStrong"
            color={text}
            align="right"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  body: {flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: 10},
  // Wide enough that, on a narrow phone, the action moves below the text.
  titledBody: {minWidth: 210},
  texts: {flex: 1, gap: 2},
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '60%',
    minHeight: sizes.touchTarget,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
