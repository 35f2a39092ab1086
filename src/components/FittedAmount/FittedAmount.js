import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text/Text';

/** An amount on one line, scaled down when it is wider than its container. */
export function FittedAmount({amount, ...textProps}) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const [textWidth, setTextWidth] = useState(0);
  const isTooWide = availableWidth > 0 && textWidth > availableWidth;
  const scale = isTooWide ? availableWidth / textWidth : 1;

  return (
    <View
      onLayout={({nativeEvent}) => setAvailableWidth(nativeEvent.layout.width)}
      style={styles.container}
    >
      <View
        onLayout={({nativeEvent}) => setTextWidth(nativeEvent.layout.width)}
        style={[styles.line, {transform: [{scale}]}]}
      >
        <Text {...textProps}>{amount}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  // The negative margin lets the text take its natural width without wrapping.
  line: {alignSelf: 'flex-start', marginRight: -1000, transformOrigin: 'left'},
});
