import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';
import {BarChart} from '../BarChart/BarChart';
import {Card} from '../Card/Card';
import {IconTile} from '../IconTile/IconTile';
import {Text} from '../Text/Text';

const DAYS_PER_WEEK = 7;
const SPARSE_LABEL_COUNT = 4;

/**
 * `days` is `[{date, orderCount, total}]`, oldest first. Pressing a bar shows
 * that day's total in place of the period's.
 */
export function DailySalesChart({title, days}) {
  const {t} = useTranslation();
  const {formatMoney, formatWeekday, formatRelativeDay, formatDayAndMonth} =
    useFormatters();
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedDay = days.find(day => day.date === selectedDate);
  const periodTotal = days.reduce((sum, day) => sum + day.total, 0);

  const describeDay = day =>
    `${formatRelativeDay(day.date)} · ${t('orderCount', {count: day.orderCount})}`;

  function formatAxisLabel(day, index) {
    if (days.length <= DAYS_PER_WEEK) {
      return formatWeekday(day.date);
    }
    const interval = days.length / SPARSE_LABEL_COUNT;
    // Labels sit in the middle of equal intervals, clear of the card's edges.
    const labelIndex = Math.floor(
      (Math.floor(index / interval) + 0.5) * interval,
    );
    return index === labelIndex ? formatDayAndMonth(day.date) : '';
  }

  const bars = days.map((day, index) => ({
    key: day.date,
    label: formatAxisLabel(day, index),
    value: day.total,
    description: `${describeDay(day)} · ${formatMoney(day.total)}`,
    isHighlighted: day === (selectedDay ?? days.at(-1)),
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text role="heading" variant="bodyStrong">
          {selectedDay ? describeDay(selectedDay) : title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatMoney(selectedDay?.total ?? periodTotal)}
        </Text>
      </View>
      {periodTotal > 0 ? (
        <BarChart
          bars={bars}
          onSelect={bar =>
            setSelectedDate(bar.key === selectedDate ? null : bar.key)
          }
        />
      ) : (
        <View style={styles.emptyChart}>
          <IconTile icon="chart" size={48} isRound />
          <Text variant="caption" color="textSecondary" align="center">
            {t('noSales')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingHorizontal: spacing.sm},
  emptyChart: {alignItems: 'center', gap: spacing.sm, padding: spacing.md},
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
