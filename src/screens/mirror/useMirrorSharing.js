import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components';
import {useServices, useStores} from '../../hooks/useStores';
import {saveMirrorFile} from '../../services/mirror/shareMirror';
import {getLogoPhoto} from '../../services/photos/logoPhoto';
import {createTheme, fonts, useTheme} from '../../theme';

/**
 * `shareWith(send)` makes the mirror's file in `format` (png or pdf) and passes
 * it to `send`, one of the functions of services/mirror/shareMirror.
 */
export function useMirrorSharing(mirror, format, documentRef) {
  const {t} = useTranslation('mirror');
  const {settings} = useTheme();
  const services = useServices();
  const {session, photos} = useStores();
  const [isSharing, setSharing] = useState(false);

  async function createPdf() {
    // The PDF library is large, so it is evaluated on first use.
    const {createMirrorPdf} =
      await import('../../services/mirror/pdf/createMirrorPdf');
    const logo = getLogoPhoto(session.company);
    return createMirrorPdf(mirror, {
      theme: createTheme({...settings, colorScheme: 'light'}),
      fontFiles: {
        regular: await services.fonts.readFont(fonts.regular),
        semiBold: await services.fonts.readFont(fonts.semiBold),
      },
      logoPng: logo && (await photos.readCachedPhoto(logo)),
      t,
    });
  }

  async function shareWith(send) {
    setSharing(true);
    try {
      const bytes =
        format === 'pdf'
          ? await createPdf()
          : await services.viewCapture.capturePng(documentRef);
      const file = await saveMirrorFile(services.files, {
        mirror,
        extension: format,
        bytes,
      });
      await send(services.share, {mirror, file});
    } catch (error) {
      console.warn('Sharing the order mirror failed', error);
      showToast({message: t('shareFailed'), tone: 'error'});
    } finally {
      setSharing(false);
    }
  }

  return {isSharing, shareWith};
}
