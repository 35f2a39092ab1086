import {observer} from 'mobx-react-lite';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  ButtonRow,
  CardList,
  Header,
  IconTile,
  ListRow,
  Screen,
  SegmentedControl,
} from '../../components';
import {buildMirror} from '../../domain/mirror';
import {useFormatters} from '../../hooks/useFormatters';
import {useStores} from '../../hooks/useStores';
import {
  sendToShareSheet,
  sendToWhatsApp,
} from '../../services/mirror/shareMirror';
import {ThemeProvider} from '../../theme';
import {EmailSheet} from './EmailSheet';
import {MirrorDocument} from './MirrorDocument';
import {MirrorEmailStatus} from './MirrorEmailStatus';
import {useMirrorSharing} from './useMirrorSharing';

function PdfSummary({mirror}) {
  const {t} = useTranslation('mirror');

  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="document" />}
        title={`${mirror.fileName}.pdf`}
        subtitle={t(mirror.fitsInImage ? 'pdfDescription' : 'pdfOnly')}
      />
    </CardList>
  );
}

export const MirrorComposer = observer(function MirrorComposer({order}) {
  const {t} = useTranslation('mirror');
  const {session, customers} = useStores();
  const formatters = useFormatters();
  const documentRef = useRef(null);
  const [selectedFormat, setSelectedFormat] = useState('png');
  const [isEmailSheetVisible, setEmailSheetVisible] = useState(false);

  const customer = customers.getCustomer(order.customerId);
  const mirror = buildMirror({
    order,
    customer,
    company: session.company,
    now: new Date(),
    t,
    formatters,
  });
  const format = mirror.fitsInImage ? selectedFormat : 'pdf';
  const {isSharing, shareWith} = useMirrorSharing(mirror, format, documentRef);

  const title = t(mirror.isQuote ? 'sendQuote' : 'sendMirror');
  const footer = (
    <BottomBar>
      <ButtonRow isEven>
        {!mirror.isQuote && (
          <Button
            label={t('email.action')}
            icon="email"
            variant="tinted"
            onPress={() => setEmailSheetVisible(true)}
          />
        )}
        <Button
          label={t('whatsApp')}
          icon="whatsApp"
          iconVariant="Bold"
          variant="success"
          isLoading={isSharing}
          onPress={() => shareWith(sendToWhatsApp)}
        />
      </ButtonRow>
    </BottomBar>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer}>
      {mirror.fitsInImage && (
        <SegmentedControl
          label={t('format')}
          options={[
            {value: 'png', label: t('image')},
            {value: 'pdf', label: t('pdf')},
          ]}
          value={format}
          onChange={setSelectedFormat}
        />
      )}
      {format === 'pdf' && <PdfSummary mirror={mirror} />}
      <MirrorEmailStatus orderId={order.id} />
      <ThemeProvider colorScheme="light">
        <MirrorDocument ref={documentRef} mirror={mirror} />
      </ThemeProvider>
      <Button
        label={t('share')}
        icon="send"
        variant="text"
        disabled={isSharing}
        onPress={() => shareWith(sendToShareSheet)}
      />
      {isEmailSheetVisible && (
        <EmailSheet
          orderId={order.id}
          initialRecipient={customer?.email ?? ''}
          onClose={() => setEmailSheetVisible(false)}
        />
      )}
    </Screen>
  );
});
