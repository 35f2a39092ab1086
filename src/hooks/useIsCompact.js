import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone or with large text, where decoration yields to text. */
export function useIsCompact() {
  const {width, fontScale} = useWindowDimensions();

  return width / fontScale < MIN_REGULAR_WIDTH;
}
