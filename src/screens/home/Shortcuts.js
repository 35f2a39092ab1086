import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, IconTile, SpringPressable, Text} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme';

const SHORTCUTS = [
  {
    routeName: ROUTES.customerPicker,
    icon: 'addSquare',
    labelKey: 'newOrder',
    isMain: true,
  },
  {routeName: ROUTES.catalog, icon: 'catalog', labelKey: 'common:tabs.catalog'},
  {
    routeName: ROUTES.customers,
    icon: 'customers',
    labelKey: 'common:tabs.customers',
  },
  {routeName: ROUTES.orders, icon: 'orders', labelKey: 'common:tabs.orders'},
];

export function Shortcuts() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      {SHORTCUTS.map(({routeName, icon, labelKey, isMain}) => (
        <SpringPressable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} size={48} isSolid={isMain} />
          <Text variant="badge" align="center" maxFontSizeMultiplier={1.1}>
            {t(labelKey)}
          </Text>
        </SpringPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs},
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 6,
  },
});
