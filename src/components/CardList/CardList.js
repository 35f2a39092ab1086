import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Card} from '../Card/Card';
import {Divider} from '../Divider/Divider';

/** A card of rows with dividers. Long lists use FlashList with CardListItem. */
export function CardList({style, children}) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0, paddingHorizontal: spacing.md},
});
