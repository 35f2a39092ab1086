import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing, useTheme} from '../../theme';

/** Padding for a FlashList that fills a screen which is not scrollable. */
export const listContentStyle = {
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.lg,
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  isWide = false,
  isPlain = false,
  onRefresh,
  isRefreshing = false,
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const widthStyle = !isWide && styles.limitedWidth;
  const frameStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    // Android draws edge to edge, so it needs the same padding as iOS. The
    // keyboard covers the bottom inset, hence the negative offset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {backgroundColor: isPlain ? colors.card : colors.background},
      ]}
    >
      <View style={[styles.fill, frameStyle]}>
        <View style={widthStyle}>{header}</View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, widthStyle]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.primaryText}
                  colors={[colors.primary]}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, widthStyle]}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  limitedWidth: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  scrollContent: {...listContentStyle, flexGrow: 1, gap: spacing.md},
});
