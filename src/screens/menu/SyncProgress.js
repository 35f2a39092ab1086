import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, Text} from '../../components';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';

export const SyncProgress = observer(function SyncProgress() {
  const {t} = useTranslation('sync');
  const {progress} = useStores().sync;
  const fraction = progress?.fraction ?? 0;

  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={t('progress.label')} />
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {t(`progress.${progress?.entity ?? 'starting'}`)}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {`${Math.round(fraction * 100)}%`}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  progress: {gap: spacing.sm},
  captions: {flexDirection: 'row', justifyContent: 'space-between'},
});
