import {FlashList} from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {listContentStyle} from '../Screen/Screen';

// FlashList 2.3 throws this when it refers to a row that `data` no longer has:
// from a late layout event (https://github.com/Shopify/flash-list/issues/2291)
// or while rendering (https://github.com/Shopify/flash-list/issues/2440).
const REMOVED_ROW_MESSAGE = 'index out of bounds, not enough layouts';

const RowCountRefContext = createContext(null);

function Cell({index, onLayout, ...viewProps}) {
  const rowCountRef = useContext(RowCountRefContext);

  function handleLayout(event) {
    if (index < rowCountRef.current) {
      onLayout(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** Remounts the list after REMOVED_ROW_MESSAGE and rethrows any other error. */
function RemountFallback({error, resetErrorBoundary}) {
  useEffect(() => resetErrorBoundary(), [resetErrorBoundary]);

  if (error.message !== REMOVED_ROW_MESSAGE) {
    throw error;
  }
  return null;
}

/** A FlashList that fills a screen, and whose `data` may shrink at any time. */
export function VirtualList({data, ...listProps}) {
  const rowCountRef = useRef(data.length);

  useLayoutEffect(() => {
    rowCountRef.current = data.length;
  }, [data.length]);

  return (
    <RowCountRefContext value={rowCountRef}>
      <ErrorBoundary FallbackComponent={RemountFallback}>
        <FlashList
          data={data}
          CellRendererComponent={Cell}
          contentContainerStyle={listContentStyle}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          {...listProps}
        />
      </ErrorBoundary>
    </RowCountRefContext>
  );
}
