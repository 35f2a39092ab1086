import {render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';
import {VirtualList} from './VirtualList';

function createList(data, listProps) {
  return (
    <VirtualList
      data={data}
      renderItem={({item}) => <Text>{item}</Text>}
      {...listProps}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

/** Throws `message` once `rowCount` differs from its value at mount. */
function FailingHeader({rowCount, message}) {
  const [initialRowCount] = useState(rowCount);
  if (rowCount !== initialRowCount) {
    throw new Error(message);
  }
  return null;
}

function shrinkFailingList(message) {
  const createFailingList = data =>
    createList(data, {
      ListHeaderComponent: (
        <FailingHeader rowCount={data.length} message={message} />
      ),
    });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(createFailingList(['honey', 'butter']));
  screen.rerender(createFailingList(['honey']));
}

afterEach(() => jest.restoreAllMocks());

it('ignores a late layout event of a removed row', () => {
  render(createList(['honey', 'butter']));
  const handleLayout = findLayoutHandler(screen.getByText('butter'));
  screen.rerender(createList(['honey']));

  expect(() =>
    handleLayout({nativeEvent: {layout: {width: 390, height: 60}}}),
  ).not.toThrow();
});

it('shows the remaining rows after FlashList fails to render a removed one', () => {
  shrinkFailingList('index out of bounds, not enough layouts');

  expect(screen.getByText('honey')).toBeOnTheScreen();
});

it('passes any other rendering error on', () => {
  expect(() => shrinkFailingList('price is undefined')).toThrow(
    'price is undefined',
  );
});
