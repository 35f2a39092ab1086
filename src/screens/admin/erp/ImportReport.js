import {useTranslation} from 'react-i18next';
import {
  CardList,
  ExpandableList,
  IconTile,
  ListRow,
  SectionTitle,
  Text,
} from '../../../components';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useFormatters} from '../../../hooks/useFormatters';

const CHANGE_COUNT_KEYS = ['changedCount', 'deletedCount', 'skippedCount'];

function FeedRow({report}) {
  const {t} = useTranslation('admin');
  const {formatQuantity} = useFormatters();
  const getErrorMessage = useErrorMessage('admin');
  const title = t(`erp.feeds.${report.feed}`);

  if (report.failureCode) {
    return (
      <ListRow
        accessible
        title={title}
        trailing={<IconTile icon="danger" tone="error" size={32} />}
      >
        <Text variant="caption" color="error">
          {getErrorMessage({code: report.failureCode})}
        </Text>
      </ListRow>
    );
  }
  const changes = CHANGE_COUNT_KEYS.filter(key => report[key] > 0).map(key =>
    t(`erp.${key}`, {count: report[key]}),
  );
  return (
    <ListRow
      accessible
      title={title}
      subtitle={changes.join(' · ')}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {formatQuantity(report.recordCount)}
        </Text>
      }
    />
  );
}

function SkippedRow({feed, code, reason, detail}) {
  const {t} = useTranslation('admin');

  return (
    <ListRow
      accessible
      leading={<IconTile icon="warning" tone="warning" size={36} />}
      title={`${t(`erp.feeds.${feed}`)} · ${code ?? t('erp.noCode')}`}
      subtitle={t(`erp.skipReasons.${reason}`, {detail})}
    />
  );
}

export function ImportReport({feeds}) {
  const {t} = useTranslation('admin');
  const skippedRows = feeds.flatMap(({feed, skippedRows: rows}) =>
    rows.map(row => ({...row, feed})),
  );

  return (
    <>
      {skippedRows.length > 0 && (
        <>
          <SectionTitle isSubtle title={t('erp.skippedRows')} />
          <ExpandableList
            items={skippedRows}
            renderItem={(row, index) => <SkippedRow key={index} {...row} />}
          />
        </>
      )}
      <SectionTitle isSubtle title={t('erp.lastImport')} />
      <CardList>
        {feeds.map(report => (
          <FeedRow key={report.feed} report={report} />
        ))}
      </CardList>
    </>
  );
}
