import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, QuantityStepper, SpringPressable, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';
import {itemRowStyles} from '../catalog/ItemRow';
import {ItemSummary} from '../catalog/ItemSummary';
import {ItemOption} from './ItemOption';

const SelectedItem = observer(function SelectedItem({
  editor,
  selection,
  onChange,
  onSearch,
}) {
  const {t} = useTranslation('paste');
  const {formatQuantity} = useFormatters();
  const {item, quantity} = selection;
  const orderLine = editor.getLine(item.id);
  const changeQuantity = newQuantity =>
    onChange(
      newQuantity === '0'
        ? {isSkipped: true}
        : {selection: {item, quantity: newQuantity}},
    );

  return (
    <>
      <View style={[itemRowStyles.row, styles.selectedItem]}>
        <SpringPressable
          accessibilityHint={t('otherItem')}
          onPress={onSearch}
          style={itemRowStyles.summary}
        >
          <ItemSummary
            item={item}
            editor={editor}
            priceTableId={editor.priceTableId}
          />
        </SpringPressable>
        <QuantityStepper
          name={item.name}
          value={quantity}
          onChange={changeQuantity}
        />
      </View>
      {orderLine && (
        <Text
          variant="captionStrong"
          color="warning"
          style={styles.orderedNote}
        >
          {t('alreadyOrdered', {quantity: formatQuantity(orderLine.quantity)})}
        </Text>
      )}
    </>
  );
});

function Candidates({editor, line, onChange, onSearch}) {
  const {t} = useTranslation('paste');

  return (
    <>
      <Text variant="captionStrong" color="warning" style={styles.doubt}>
        {t(`doubts.${line.doubt}`)}
      </Text>
      {line.candidates.map(candidate => (
        <ItemOption
          key={candidate.item.id}
          editor={editor}
          {...candidate}
          onPress={() => onChange({selection: candidate})}
        />
      ))}
      <View style={styles.row}>
        <Button
          variant="text"
          size="small"
          icon="search"
          label={t('otherItem')}
          onPress={onSearch}
        />
        <Button
          variant="text"
          size="small"
          label={t('skip')}
          onPress={() => onChange({isSkipped: true})}
        />
      </View>
    </>
  );
}

function OmittedLine({text, note, action}) {
  return (
    <View style={[styles.row, styles.omittedLine]}>
      <View style={styles.omittedTexts}>
        <Text>{text}</Text>
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      </View>
      <Button variant="tinted" size="small" {...action} />
    </View>
  );
}

/** One request of the message, with what the seller can decide about it. */
export function ReviewLine({editor, line, onChange, onSearch}) {
  const {t} = useTranslation('paste');
  const text = t('quotedLine', {text: line.text});

  if (line.isSkipped) {
    const action = {
      label: t('common:undo'),
      onPress: () => onChange({isSkipped: false}),
    };
    return <OmittedLine text={text} note={t('skipped')} action={action} />;
  }
  if (line.selection) {
    return (
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
        <SelectedItem
          key={line.id}
          editor={editor}
          selection={line.selection}
          onChange={onChange}
          onSearch={onSearch}
        />
      </View>
    );
  }
  if (line.status === 'unmatched') {
    const action = {icon: 'search', label: t('search'), onPress: onSearch};
    return <OmittedLine text={text} note={t('noMatch')} action={action} />;
  }
  return (
    <View style={styles.line}>
      <Text variant="bodyStrong">{text}</Text>
      <Candidates
        editor={editor}
        line={line}
        onChange={onChange}
        onSearch={onSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {paddingTop: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  selectedItem: {paddingTop: spacing.sm},
  orderedNote: {paddingBottom: spacing.md},
  doubt: {paddingTop: 2, paddingBottom: spacing.xs},
  omittedLine: {paddingVertical: spacing.md},
  omittedTexts: {flex: 1},
});
