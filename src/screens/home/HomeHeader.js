import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {CompanyLogo} from '../../components/CompanyLogo/CompanyLogo';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {SyncBadge} from './SyncBadge';

const MAX_FONT_SCALE = 1.3;

function getDayPeriod(now) {
  if (now.getHours() < 12) {
    return 'morning';
  }
  return now.getHours() < 18 ? 'afternoon' : 'evening';
}

export const HomeHeader = observer(function HomeHeader({now, onSync}) {
  const {t} = useTranslation('home');
  const {user, company} = useStores().session;
  const isCompact = useIsCompact();
  const [firstName] = user.name.split(' ');

  return (
    <View style={styles.header}>
      <CompanyLogo size={44} />
      <View style={styles.titles}>
        {!isCompact && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`greeting.${getDayPeriod(now)}`, {firstName})}
          </Text>
        )}
        <Text
          role="heading"
          variant={isCompact ? 'bodyStrong' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {company.name}
        </Text>
      </View>
      <SyncBadge onPress={onSync} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: {flex: 1, marginLeft: spacing.xs},
});
