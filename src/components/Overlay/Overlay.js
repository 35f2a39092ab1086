import {useTranslation} from 'react-i18next';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useThemedStyles} from '../../theme';

/** The modal layer of sheets and dialogs. The backdrop and Android back close it. */
export function Overlay({isVisible, onClose, style, children}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.overlay, style]}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    overlay: {flex: 1, backgroundColor: colors.overlay},
  });
