import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {IconButton} from '../../../components';
import {ItemPhoto} from '../../../components/ItemPhoto/ItemPhoto';
import {ROUTES} from '../../../navigation/routes';
import {radius, spacing, useThemedStyles} from '../../../theme';
import {PhotoPager} from './PhotoPager';

const SCREEN_HEIGHT_FRACTION = 0.3;
const MAX_TAP_DISTANCE = 10;

function PageDots({count, index}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({length: count}, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[styles.dot, dotIndex === index && styles.currentDot]}
        />
      ))}
    </View>
  );
}

export function PhotoCarousel({photoKeys}) {
  const {t} = useTranslation('catalog');
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const height = useWindowDimensions().height * SCREEN_HEIGHT_FRACTION;
  const openViewer = () =>
    navigation.navigate(ROUTES.photoViewer, {photoKeys, initialIndex: index});
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: openViewer,
  });

  if (photoKeys.length === 0) {
    return (
      <ItemPhoto size="full" style={[styles.frame, {height: height / 2}]} />
    );
  }
  return (
    <View style={[styles.frame, {height}]}>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.pager}>
          <PhotoPager
            photoKeys={photoKeys}
            index={index}
            onIndexChange={setIndex}
            renderPhoto={photoKey => (
              <ItemPhoto photoKey={photoKey} size="full" style={styles.photo} />
            )}
          />
        </View>
      </GestureDetector>
      {photoKeys.length > 1 && (
        <PageDots count={photoKeys.length} index={index} />
      )}
      <IconButton
        icon="maximize"
        variant="plain"
        color="textSecondary"
        label={t('photos.open')}
        onPress={openViewer}
        style={styles.openButton}
      />
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    pager: {flex: 1},
    photo: {
      flex: 1,
      padding: spacing.xl,
      paddingBottom: spacing.xxl,
      backgroundColor: colors.card,
    },
    dots: {
      position: 'absolute',
      bottom: spacing.md,
      alignSelf: 'center',
      flexDirection: 'row',
      gap: spacing.xs,
      pointerEvents: 'none',
    },
    dot: {
      width: 6,
      height: 6,
      borderRadius: radius.round,
      backgroundColor: colors.primaryMuted,
    },
    currentDot: {width: 18, backgroundColor: colors.primaryText},
    openButton: {position: 'absolute', top: spacing.xs, right: spacing.xs},
  });
