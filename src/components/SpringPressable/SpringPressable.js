import {Pressable} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {SPRING_CONFIG} from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE_LOSS = 0.03;
const PRESSED_OPACITY_LOSS = 0.2;

export function SpringPressable({style, ...pressableProps}) {
  const pressProgress = useSharedValue(0);
  // withSpring follows the system's reduced motion setting by default.
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * PRESSED_OPACITY_LOSS,
    transform: [{scale: 1 - pressProgress.get() * PRESSED_SCALE_LOSS}],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
