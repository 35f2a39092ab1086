import {useTranslation} from 'react-i18next';
import {Badge, Card, CardList, SectionTitle, Text} from '../../components';
import {isOverdue} from '../../domain/dates';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from './AmountRow';

export function OpenAccountList({openAccounts}) {
  const {t} = useTranslation('customers');
  const {formatShortDate} = useFormatters();
  const now = useCurrentTime();

  return (
    <>
      <SectionTitle title={t('openAccounts.title')} />
      {openAccounts.length === 0 ? (
        <Card>
          <Text color="textSecondary">{t('openAccounts.empty')}</Text>
        </Card>
      ) : (
        <CardList>
          {openAccounts.map(account => (
            <AmountRow
              key={account.id}
              title={account.documentNo}
              subtitle={t('openAccounts.due', {
                date: formatShortDate(account.dueDate),
              })}
              badge={
                isOverdue(account.dueDate, now) && (
                  <Badge tone="error" label={t('openAccounts.overdue')} />
                )
              }
              amount={account.amount}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
