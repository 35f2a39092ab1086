import {useWindowDimensions} from 'react-native';

const MIN_FULL_HEIGHT = 700;

/** True when the full totals in the bottom bar would leave no room for lines. */
export function useIsShortScreen() {
  const {height, fontScale} = useWindowDimensions();

  return height / fontScale < MIN_FULL_HEIGHT;
}
