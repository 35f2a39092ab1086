import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchField, Text} from '../../components';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {ItemOption} from './ItemOption';

const MAX_RESULT_COUNT = 8;

/** Finds another item for `line`. Its candidates show until something is typed. */
export const ItemSearch = observer(function ItemSearch({
  editor,
  line,
  onSelect,
}) {
  const {t} = useTranslation('paste');
  const {catalog} = useStores();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const items = hasText
    ? catalog.searchItems({text})
    : line.candidates.map(({item}) => item);
  const hiddenCount = items.length - MAX_RESULT_COUNT;

  return (
    <>
      <SearchField
        autoFocus
        value={text}
        onChangeText={setText}
        placeholder={t('catalog:search')}
      />
      <View style={styles.results}>
        {items.slice(0, MAX_RESULT_COUNT).map(item => (
          <ItemOption
            key={item.id}
            editor={editor}
            item={item}
            onPress={() => onSelect(item)}
          />
        ))}
        {items.length === 0 && (
          <Text color="textSecondary" align="center" style={styles.note}>
            {t(hasText ? 'catalog:noResults.title' : 'searchHint')}
          </Text>
        )}
        {hiddenCount > 0 && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.note}
          >
            {t('moreResults', {hiddenCount})}
          </Text>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  results: {minHeight: 200},
  note: {paddingVertical: spacing.lg},
});
