import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart, Card, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';

/** Pressing a bar shows that day's total in place of the week's. */
export function WeekChart({sales}) {
  const {t} = useTranslation('home');
  const {formatMoney, formatWeekday, formatRelativeDay} = useFormatters();
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedDay = sales.days.find(day => day.date === selectedDate);
  const describeDay = day =>
    `${formatRelativeDay(day.date)} · ${t('common:orderCount', {count: day.orderCount})}`;
  const bars = sales.days.map(day => ({
    key: day.date,
    label: formatWeekday(day.date),
    value: day.total,
    description: `${describeDay(day)} · ${formatMoney(day.total)}`,
    isHighlighted: day === (selectedDay ?? sales.today),
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text role="heading" variant="bodyStrong">
          {selectedDay ? describeDay(selectedDay) : t('lastSevenDays')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatMoney(selectedDay?.total ?? sales.weekTotal)}
        </Text>
      </View>
      <BarChart
        bars={bars}
        onSelect={bar =>
          setSelectedDate(bar.key === selectedDate ? null : bar.key)
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingHorizontal: spacing.sm},
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
