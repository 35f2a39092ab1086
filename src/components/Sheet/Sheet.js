import {useEffect} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, sizes, spacing, useThemedStyles} from '../../theme';
import {ConfirmProvider} from '../ConfirmDialog/ConfirmProvider';
import {Overlay} from '../Overlay/Overlay';
import {Text} from '../Text/Text';

const ENTRY_OFFSET = 240;
const DISMISS_OFFSET = 80;
const SLIDE_CONFIG = {duration: 180};

function SheetPanel({title, footer, onClose, children}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: event => offset.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      offset.set(withTiming(0, SLIDE_CONFIG));
      if (event.translationY > DISMISS_OFFSET) {
        onClose();
      }
    },
  });

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_CONFIG));
  }, [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, {paddingTop: insets.top + spacing.lg}]}
    >
      <Animated.View
        style={[styles.panel, {paddingBottom: insets.bottom}, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.handleArea}>
            <View style={styles.handle} />
            {title ? (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            ) : null}
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet({isVisible, ...panelProps}) {
  return (
    <Overlay isVisible={isVisible} onClose={panelProps.onClose}>
      {/* iOS presents a second modal only from inside the first. */}
      <ConfirmProvider>
        <SheetPanel {...panelProps} />
      </ConfirmProvider>
    </Overlay>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    handleArea: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      borderRadius: radius.round,
      backgroundColor: colors.border,
    },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
    },
  });
