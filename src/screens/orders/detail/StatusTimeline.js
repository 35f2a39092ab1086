import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../../components';
import {buildStatusTimeline} from '../../../domain/orderStatus';
import {useFormatters} from '../../../hooks/useFormatters';
import {radius, spacing, useThemedStyles} from '../../../theme';

const MARKER_SIZE = 24;
const FAILURE_COLORS = {rejected: 'error', cancelled: 'textSecondary'};

/** Half of the line that leads to `step`; blank beyond the first and last step. */
function Connector({step}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      style={[
        styles.connector,
        step && styles.pendingConnector,
        step?.isReached && styles.reachedConnector,
      ]}
    />
  );
}

function Marker({step}) {
  const styles = useThemedStyles(createStyles);
  const failureColor = FAILURE_COLORS[step.status];

  if (!step.isReached) {
    return <View style={styles.pendingMarker} />;
  }
  return (
    <Icon
      name={failureColor ? 'close' : 'check'}
      variant="Bold"
      size={MARKER_SIZE}
      color={failureColor ?? 'primaryText'}
    />
  );
}

export function StatusTimeline({order}) {
  const {t} = useTranslation('orders');
  const styles = useThemedStyles(createStyles);
  const {formatRecentTime} = useFormatters();
  const steps = buildStatusTimeline(order);

  return (
    <View style={styles.timeline}>
      {steps.map((step, index) => {
        const label = t(`status.${step.status}`);
        const time = step.reachedAt ? formatRecentTime(step.reachedAt) : '';
        return (
          <View
            key={step.status}
            accessible
            aria-label={`${label} ${step.isReached ? time : t('detail.pendingStep')}`}
            style={styles.step}
          >
            <View style={styles.track}>
              <Connector step={index > 0 ? step : null} />
              <Marker step={step} />
              <Connector step={steps[index + 1]} />
            </View>
            <Text
              variant="badge"
              align="center"
              color={step.isReached ? 'text' : 'textSecondary'}
            >
              {label}
            </Text>
            <Text variant="footnote" align="center" color="textSecondary">
              {time}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    timeline: {flexDirection: 'row'},
    step: {flex: 1},
    track: {
      flexDirection: 'row',
      alignItems: 'center',
      height: MARKER_SIZE,
      marginBottom: spacing.xs,
    },
    connector: {flex: 1, height: 2},
    pendingConnector: {backgroundColor: colors.border},
    reachedConnector: {backgroundColor: colors.primaryText},
    pendingMarker: {
      width: 20,
      height: 20,
      margin: 2,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radius.round,
    },
  });
