import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {CardList} from '../CardList/CardList';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

/** A CardList inside a scrolling screen that reveals its rows a page at a time. */
export function ExpandableList({items, renderItem}) {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;

  return (
    <CardList>
      {items.slice(0, rowCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('showMore', {hiddenCount})}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </CardList>
  );
}
