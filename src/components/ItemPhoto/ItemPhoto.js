import {observer} from 'mobx-react-lite';
import {Image, StyleSheet, View} from 'react-native';
import {usePhoto} from '../../hooks/usePhoto';
import {radius, useThemedStyles} from '../../theme';
import {Icon} from '../Icon/Icon';

const PLACEHOLDER_ICON_SIZES = {thumbnail: 28, full: 64};

/** Decorative: the item's name beside it carries the meaning. */
export const ItemPhoto = observer(function ItemPhoto({
  photoKey,
  size = 'thumbnail',
  style,
}) {
  const styles = useThemedStyles(createStyles);
  const photo = usePhoto(photoKey, size);
  // The thumbnail is usually cached, and stands in for a missing full size.
  const thumbnail = usePhoto(photo.uri ? null : photoKey, 'thumbnail');
  const uri = photo.uri ?? thumbnail.uri;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && (
        <Image
          testID="item-photo"
          source={{uri}}
          resizeMode="contain"
          fadeDuration={0}
          style={styles.image}
        />
      )}
      {!uri && !photo.isLoading && (
        <View testID="item-photo-placeholder" style={styles.placeholder}>
          <Icon
            name="image"
            variant="Bulk"
            size={PLACEHOLDER_ICON_SIZES[size]}
            color="textSecondary"
          />
        </View>
      )}
    </View>
  );
});

const createStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.control,
      backgroundColor: colors.input,
    },
    image: {width: '100%', height: '100%'},
    placeholder: {opacity: 0.6},
  });
