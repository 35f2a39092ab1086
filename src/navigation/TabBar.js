import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, SpringPressable, Text} from '../components';
import {useIsCompact} from '../hooks/useIsCompact';
import {ActiveOrderBar} from '../screens/orders/ActiveOrderBar';
import {
  fonts,
  radius,
  sizes,
  spacing,
  SPRING_CONFIG,
  useThemedStyles,
} from '../theme';
import {ROUTES} from './routes';

// Each value names both the tab's icon and its translation.
const TAB_KEYS = {
  [ROUTES.home]: 'home',
  [ROUTES.catalog]: 'catalog',
  [ROUTES.customers]: 'customers',
  [ROUTES.orders]: 'orders',
  [ROUTES.menu]: 'menu',
};

function Tab({tabKey, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompact();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: isSelected ? 1 : 0,
    transform: [{scaleX: withSpring(isSelected ? 1 : 0.5, SPRING_CONFIG)}],
  }));

  return (
    <SpringPressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, !isCompact && styles.evenTab]}
    >
      <View style={styles.iconArea}>
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        <View>
          <Icon
            name={tabKey}
            size={22}
            color={color}
            variant={isSelected ? 'Bold' : 'Bulk'}
          />
        </View>
      </View>
      <Text
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {t(`tabs.${tabKey}`)}
      </Text>
    </SpringPressable>
  );
}

export function TabBar({state, navigation}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  function selectTab(route) {
    // Lists scroll to the top on this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View>
      <View style={styles.limitedWidth}>
        <ActiveOrderBar />
      </View>
      <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
        <View role="tablist" style={[styles.limitedWidth, styles.tabs]}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              tabKey={TAB_KEYS[route.name]}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.card,
    },
    limitedWidth: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: sizes.maxContentWidth,
    },
    tabs: {flexDirection: 'row'},
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    evenTab: {flexBasis: 0},
    iconArea: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 48,
      height: 32,
    },
    indicator: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      borderRadius: radius.control,
      backgroundColor: colors.primaryTint,
    },
    label: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15},
  });
