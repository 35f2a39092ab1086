import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  CardListItem,
  SectionTitle,
  Sheet,
  Text,
  VirtualList,
} from '../../components';
import {spacing} from '../../theme';
import {ItemSearch} from './ItemSearch';
import {ReviewLine} from './ReviewLine';

// Lines keep their section after a decision, so nothing moves under the thumb.
const SECTION_TONES = {
  uncertain: 'warning',
  unmatched: 'error',
  matched: 'success',
  conversation: 'neutral',
};

function groupLines(lines) {
  return Object.keys(SECTION_TONES).flatMap(status => {
    const sectionLines = lines.filter(line => line.status === status);
    return sectionLines.map((line, index) => ({
      line,
      sectionLineCount: sectionLines.length,
      isFirst: index === 0,
      isLast: index === sectionLines.length - 1,
    }));
  });
}

function SectionHeader({status, lineCount}) {
  const {t} = useTranslation('paste');

  return (
    <View style={styles.sectionHeader}>
      <SectionTitle
        title={t(`sections.${status}`)}
        style={styles.sectionTitle}
      />
      <Badge
        tone={SECTION_TONES[status]}
        label={t('lineCount', {count: lineCount})}
      />
    </View>
  );
}

export function ReviewList({editor, lines, onLineChange}) {
  const {t} = useTranslation('paste');
  const [searchedLine, setSearchedLine] = useState(null);

  function selectItem(item) {
    const quantity =
      searchedLine.selection?.quantity ?? searchedLine.quantity ?? '1';
    onLineChange(searchedLine.id, {selection: {item, quantity}});
    setSearchedLine(null);
  }

  const renderRow = ({item: {line, sectionLineCount, isFirst, isLast}}) => (
    <View>
      {isFirst && (
        <SectionHeader status={line.status} lineCount={sectionLineCount} />
      )}
      <CardListItem isFirst={isFirst} isLast={isLast}>
        {line.status === 'conversation' ? (
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.conversation}
          >
            {line.text}
          </Text>
        ) : (
          <ReviewLine
            editor={editor}
            line={line}
            onChange={changes => onLineChange(line.id, changes)}
            onSearch={() => setSearchedLine(line)}
          />
        )}
      </CardListItem>
    </View>
  );

  return (
    <>
      <VirtualList
        data={groupLines(lines)}
        renderItem={renderRow}
        keyExtractor={({line}) => String(line.id)}
        getItemType={({line}) => line.status}
        keyboardDismissMode="on-drag"
      />
      {searchedLine && (
        <Sheet
          isVisible
          title={t('quotedLine', {text: searchedLine.text})}
          onClose={() => setSearchedLine(null)}
        >
          <ItemSearch
            editor={editor}
            line={searchedLine}
            onSelect={selectItem}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  sectionTitle: {flex: 1, marginTop: 0},
  conversation: {paddingVertical: spacing.md},
});
