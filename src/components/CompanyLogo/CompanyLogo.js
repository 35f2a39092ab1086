import {observer} from 'mobx-react-lite';
import {Image, StyleSheet, Text, View} from 'react-native';
import {usePhoto} from '../../hooks/usePhoto';
import {useStores} from '../../hooks/useStores';
import {getLogoPhoto} from '../../services/photos/logoPhoto';
import {fonts, useThemedStyles} from '../../theme';

const RADIUS_RATIO = 0.27;
const INITIAL_SIZE_RATIO = 0.48;

/** The company's logo, or its initial while there is none. */
export const CompanyLogo = observer(function CompanyLogo({size = 44}) {
  const {company} = useStores().session;
  const styles = useThemedStyles(createStyles);
  const logo = getLogoPhoto(company);
  const {uri} = usePhoto(logo?.photoKey, logo?.size);
  const shape = {width: size, height: size, borderRadius: size * RADIUS_RATIO};

  if (uri) {
    return (
      <View aria-hidden style={[styles.logoFrame, shape]}>
        <Image
          testID="company-logo"
          source={{uri}}
          resizeMode="contain"
          fadeDuration={0}
          style={styles.image}
        />
      </View>
    );
  }

  const [initial] = company.name;
  return (
    <View aria-hidden style={[styles.initialFrame, shape]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, {fontSize: size * INITIAL_SIZE_RATIO}]}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
});

const createStyles = ({colors}) =>
  StyleSheet.create({
    logoFrame: {overflow: 'hidden'},
    image: {
      width: '100%',
      height: '100%',
      backgroundColor: colors.logoBackground,
    },
    initialFrame: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
    },
    initial: {fontFamily: fonts.bold, color: colors.onPrimary},
  });
