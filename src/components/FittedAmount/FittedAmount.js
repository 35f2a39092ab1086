import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {typography} from '../../theme';
import {Text} from '../Text/Text';

// Mean glyph width of a formatted amount in Inter Bold, relative to the font size.
const GLYPH_WIDTH_RATIO = 0.61;

/** An amount on one line, whose font shrinks to the available width. */
export function FittedAmount({amount, variant, ...textProps}) {
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fittingSize = width / (amount.length * GLYPH_WIDTH_RATIO * fontScale);
  const fontSize = Math.min(typography[variant].fontSize, fittingSize);

  return (
    <View
      onLayout={({nativeEvent}) =>
        setWidth(nativeEvent.layout.width || Infinity)
      }
    >
      <Text variant={variant} style={{fontSize}} {...textProps}>
        {amount}
      </Text>
    </View>
  );
}
