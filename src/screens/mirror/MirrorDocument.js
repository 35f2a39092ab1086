import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider, Text} from '../../components';
import {CompanyLogo} from '../../components/CompanyLogo/CompanyLogo';
import {MAX_IMAGE_LINE_COUNT} from '../../domain/mirror';
import {radius, shadows, spacing, useTheme, useThemedStyles} from '../../theme';

const MAX_WIDTH = 440;

// Non-breaking hyphens keep an order number or a postal code on one row.
const keepCodesWhole = text => text.replace(/-/g, '\u2011');

// The customer receives this as a picture, whatever the seller's text size is.
function PrintedText({variant = 'caption', ...textProps}) {
  return <Text allowFontScaling={false} variant={variant} {...textProps} />;
}

function Banner({mirror}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.row, styles.banner]}>
      <View style={styles.logoPlate}>
        <CompanyLogo size={34} />
      </View>
      <PrintedText variant="bodyStrong" color="onPrimary" style={styles.fill}>
        {mirror.companyName}
      </PrintedText>
      <View style={styles.trailingColumn}>
        <PrintedText variant="captionStrong" color="onPrimary" align="right">
          {keepCodesWhole(mirror.title)}
        </PrintedText>
        <PrintedText variant="footnote" color="onPrimary" align="right">
          {mirror.date}
        </PrintedText>
      </View>
    </View>
  );
}

function StatusNotice({notice}) {
  const styles = useThemedStyles(createStyles);
  const {text, tint} = useTheme().tones[notice.tone];

  return (
    <View style={[styles.notice, {backgroundColor: tint}]}>
      <PrintedText variant="badge" color={text}>
        {notice.text}
      </PrintedText>
    </View>
  );
}

function Parties({mirror: {customer, facts}}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.row, styles.parties]}>
      <View style={styles.fill}>
        <PrintedText variant="footnote" color="textSecondary">
          {customer.label}
        </PrintedText>
        <PrintedText variant="captionStrong">{customer.name}</PrintedText>
        <PrintedText variant="footnote" color="textSecondary">
          {keepCodesWhole(customer.details.join('\n'))}
        </PrintedText>
      </View>
      <View style={[styles.trailingColumn, styles.facts]}>
        {facts.map(({label, value}) => (
          <View key={label}>
            <PrintedText variant="footnote" color="textSecondary" align="right">
              {label}
            </PrintedText>
            <PrintedText variant="captionStrong" align="right">
              {value}
            </PrintedText>
          </View>
        ))}
      </View>
    </View>
  );
}

function Line({line}) {
  const {t} = useTranslation('mirror');
  const styles = useThemedStyles(createStyles);
  const details = [
    line.code,
    `${line.quantity} × ${line.unitPrice}`,
    line.discount && t('lineDiscount', {percent: line.discount}),
  ];

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <PrintedText variant="captionStrong">{line.name}</PrintedText>
          <PrintedText variant="footnote" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </PrintedText>
        </View>
        <PrintedText variant="captionStrong" isTabular>
          {line.total}
        </PrintedText>
      </View>
      <Divider />
    </>
  );
}

function Totals({mirror: {subtotals, total}}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.totals}>
      {subtotals.map(({label, value}) => (
        <View key={label} style={styles.row}>
          <PrintedText color="textSecondary" style={styles.fill}>
            {label}
          </PrintedText>
          <PrintedText variant="captionStrong" isTabular>
            {value}
          </PrintedText>
        </View>
      ))}
      <View style={styles.row}>
        <PrintedText variant="bodyStrong" style={styles.fill}>
          {total.label}
        </PrintedText>
        <PrintedText variant="amount" color="primaryText" isTabular>
          {total.value}
        </PrintedText>
      </View>
    </View>
  );
}

/** The preview and, through `ref`, the view that is captured as the image. */
export function MirrorDocument({mirror, ref}) {
  const {t} = useTranslation('mirror');
  const styles = useThemedStyles(createStyles);
  const visibleLines = mirror.lines.slice(0, MAX_IMAGE_LINE_COUNT);
  const hiddenLineCount = mirror.lines.length - visibleLines.length;

  return (
    // The corners are rounded outside the capture: WhatsApp turns transparency black.
    <View style={styles.frame}>
      <View
        ref={ref}
        collapsable={false}
        testID="mirror-document"
        style={styles.paper}
      >
        <Banner mirror={mirror} />
        {mirror.notice && <StatusNotice notice={mirror.notice} />}
        <View style={styles.body}>
          <Parties mirror={mirror} />
          <Divider />
          {visibleLines.map(line => (
            <Line key={line.id} line={line} />
          ))}
          {hiddenLineCount > 0 && (
            <PrintedText color="textSecondary" align="center">
              {t('moreItems', {count: hiddenLineCount})}
            </PrintedText>
          )}
          <Totals mirror={mirror} />
          {mirror.notes.value ? (
            <View>
              <PrintedText variant="footnote" color="textSecondary">
                {mirror.notes.label}
              </PrintedText>
              <PrintedText>{mirror.notes.value}</PrintedText>
            </View>
          ) : null}
          <PrintedText variant="footnote" color="textSecondary">
            {mirror.signature}
          </PrintedText>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_WIDTH,
      overflow: 'hidden',
      borderRadius: radius.card,
      boxShadow: shadows.card,
    },
    paper: {backgroundColor: colors.card},
    banner: {padding: spacing.lg, backgroundColor: colors.primary},
    // Keeps a logo in the brand colour apart from the banner.
    logoPlate: {
      padding: 2,
      borderRadius: 11,
      backgroundColor: colors.logoBackground,
    },
    notice: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    body: {gap: spacing.md, padding: spacing.lg},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    fill: {flex: 1},
    trailingColumn: {maxWidth: '46%'},
    parties: {alignItems: 'flex-start'},
    facts: {gap: spacing.sm},
    totals: {gap: spacing.sm},
  });
