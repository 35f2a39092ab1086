import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {IconButton} from '../IconButton/IconButton';
import {SpringPressable} from '../SpringPressable/SpringPressable';
import {Text} from '../Text/Text';

const MAX_FONT_SCALE = 1.3;

export function Header({title, action, onBack}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="back"
          variant="plain"
          label={t('back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={action ? styles.titleBesideAction : styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.side}>
        {action && (
          <SpringPressable onPress={action.onPress} style={styles.action}>
            <Text
              variant="bodyStrong"
              color={action.isDestructive ? 'error' : 'primaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {action.label}
            </Text>
          </SpringPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  side: {flex: 1, minWidth: sizes.touchTarget},
  title: {maxWidth: '70%'},
  titleBesideAction: {maxWidth: '46%'},
  action: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
});
