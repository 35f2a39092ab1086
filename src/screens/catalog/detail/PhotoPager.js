import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const SLIDE_CONFIG = {duration: 220};
const SWIPE_THRESHOLD = 12;
// A released swipe lands where it would be after this long at its last speed.
const PROJECTION_SECONDS = 0.2;
const MAX_OVERSCROLL = 0.15;
const PAGE_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Swipeable photos. Only the current one and its neighbours are rendered. */
export function PhotoPager({
  photoKeys,
  index,
  onIndexChange,
  renderPhoto,
  isSwipeEnabled = true,
}) {
  const {t} = useTranslation('catalog');
  const [width, setWidth] = useState(1);
  const position = useSharedValue(index);
  const lastIndex = photoKeys.length - 1;
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -position.get() * width}],
  }));

  useEffect(() => {
    position.set(withTiming(index, SLIDE_CONFIG));
  }, [position, index]);

  const swipeGesture = usePanGesture({
    enabled: isSwipeEnabled && lastIndex > 0,
    maxPointers: 1,
    activeOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    failOffsetY: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    onUpdate: ({translationX}) => {
      'worklet';
      position.set(
        clamp(
          index - translationX / width,
          -MAX_OVERSCROLL,
          lastIndex + MAX_OVERSCROLL,
        ),
      );
    },
    onDeactivate: ({translationX, velocityX}) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const step = clamp(Math.round(-distance / width), -1, 1);
      const newIndex = clamp(index + step, 0, lastIndex);
      position.set(withTiming(newIndex, SLIDE_CONFIG));
      scheduleOnRN(onIndexChange, newIndex);
    },
  });

  function handleAccessibilityAction({nativeEvent}) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onIndexChange(clamp(index + step, 0, lastIndex));
  }

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('photos.label')}
        aria-valuetext={t('photos.position', {
          number: index + 1,
          total: photoKeys.length,
        })}
        accessibilityActions={PAGE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || 1)}
        style={styles.viewport}
      >
        <Animated.View
          style={[
            styles.track,
            {width: `${photoKeys.length * 100}%`},
            trackStyle,
          ]}
        >
          {photoKeys.map((photoKey, photoIndex) => (
            <View key={photoIndex} style={styles.viewport}>
              {Math.abs(photoIndex - index) <= 1 && renderPhoto(photoKey)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  track: {flex: 1, flexDirection: 'row'},
});
