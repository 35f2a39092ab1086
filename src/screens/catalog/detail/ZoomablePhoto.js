import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ItemPhoto} from '../../../components/ItemPhoto/ItemPhoto';
import {spacing, useThemedStyles} from '../../../theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

/** Keeps the enlarged photo's edges outside its frame. */
function limitOffset(offset, frameLength, scale) {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double-tap to zoom, and drag while `isZoomed`. */
export function ZoomablePhoto({photoKey, isZoomed, onZoomChange}) {
  const styles = useThemedStyles(createStyles);
  const [{width, height}, setFrame] = useState({width: 0, height: 0});
  const zoom = useSharedValue({scale: 1, x: 0, y: 0});
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  /** The zoom at `newScale` that keeps the point under (`focalX`, `focalY`) still. */
  function calculateZoom(newScale, focalX, focalY) {
    'worklet';
    const {scale, x, y} = zoom.get();
    const growth = newScale / scale - 1;
    return {
      scale: newScale,
      x: limitOffset(x - (focalX - width / 2 - x) * growth, width, newScale),
      y: limitOffset(y - (focalY - height / 2 - y) * growth, height, newScale),
    };
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const newScale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(calculateZoom(newScale, focalX, focalY));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });
  const dragGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = zoom.get();
      zoom.set({
        scale,
        x: limitOffset(x + changeX, width, scale),
        y: limitOffset(y + changeY, height, scale),
      });
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      zoom.set(
        withTiming(calculateZoom(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)),
      );
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(
    pinchGesture,
    dragGesture,
    doubleTapGesture,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <ItemPhoto photoKey={photoKey} size="full" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    fill: {flex: 1},
    photo: {flex: 1, padding: spacing.lg, backgroundColor: colors.card},
  });
