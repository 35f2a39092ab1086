import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, SalesCard, StatCard, Text} from '../../../components';
import {CompanyLogo} from '../../../components/CompanyLogo/CompanyLogo';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme';

const SAMPLE_TOTAL = 486240;
const SAMPLE_DRAFT_COUNT = 2;

/** The top of a seller's Home screen, in the enclosing theme's colours. */
export function BrandPreview({companyName}) {
  const {t} = useTranslation('admin');
  const {formatMoney} = useFormatters();

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {t('branding.preview')}
      </Text>
      <View style={styles.identity}>
        <CompanyLogo />
        <Text variant="heading" numberOfLines={2} style={styles.fill}>
          {companyName}
        </Text>
      </View>
      <View aria-hidden style={styles.cards}>
        <SalesCard
          label={t('home:todaySales')}
          amount={formatMoney(SAMPLE_TOTAL)}
          style={styles.fill}
        />
        <StatCard
          isHighlighted
          label={t('home:drafts')}
          value={SAMPLE_DRAFT_COUNT}
          style={styles.statistic}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  cards: {flexDirection: 'row', gap: spacing.md},
  fill: {flex: 1},
  statistic: {flexGrow: 0, minWidth: '32%'},
});
