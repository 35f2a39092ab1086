import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Header, Screen, Text} from '../../../components';
import {spacing} from '../../../theme';
import {PhotoPager} from './PhotoPager';
import {ZoomablePhoto} from './ZoomablePhoto';

export function PhotoViewerScreen({route}) {
  const {photoKeys, initialIndex} = route.params;
  const {t} = useTranslation('catalog');
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const title = t('photos.position', {
    number: index + 1,
    total: photoKeys.length,
  });

  return (
    <Screen
      isScrollable={false}
      isWide
      isPlain
      header={<Header title={title} />}
    >
      <PhotoPager
        photoKeys={photoKeys}
        index={index}
        onIndexChange={setIndex}
        isSwipeEnabled={!isZoomed}
        renderPhoto={photoKey => (
          <ZoomablePhoto
            photoKey={photoKey}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.hint}
      >
        {t(isZoomed ? 'photos.zoomOutHint' : 'photos.zoomInHint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {padding: spacing.lg},
});
