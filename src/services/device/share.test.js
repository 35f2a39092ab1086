import {Linking, Platform, TurboModuleRegistry} from 'react-native';
import {sendToWhatsApp} from '../mirror/shareMirror';
import {createShare} from './share';

// Only the native module is replaced, so the library's JavaScript runs as on a phone.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const share = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    isPackageInstalled: jest.fn(),
    shareSingle: jest.fn(),
    open: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'RNShare' ? share : registry.getEnforcing(name),
  };
});

const nativeShare = TurboModuleRegistry.getEnforcing('RNShare');
const IMAGE = {uri: 'file:///Order-1.png', mimeType: 'image/png'};
const PDF = {uri: 'file:///Order-1.pdf', mimeType: 'application/pdf'};

function sendFile(file, whatsAppNumber = '5511999990000') {
  const mirror = {message: 'Order #1', whatsAppNumber};
  return sendToWhatsApp(createShare(), {mirror, file});
}

beforeEach(() => {
  nativeShare.shareSingle.mockReset().mockResolvedValue({success: true});
  nativeShare.open.mockReset().mockResolvedValue({success: true});
});

describe('on Android', () => {
  function installPackages(...packageNames) {
    nativeShare.isPackageInstalled.mockImplementation(async name =>
      packageNames.includes(name),
    );
  }

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it("opens the customer's WhatsApp chat with the file", async () => {
    installPackages('com.whatsapp');

    await sendFile(PDF);

    expect(nativeShare.shareSingle.mock.calls[0][0]).toMatchObject({
      social: 'whatsapp',
      urls: ['file:///Order-1.pdf'],
      type: 'application/pdf',
      whatsAppNumber: '5511999990000',
    });
  });

  it('uses WhatsApp Business when only that is installed', async () => {
    installPackages('com.whatsapp.w4b');

    await sendFile(IMAGE);

    expect(nativeShare.shareSingle.mock.calls[0][0].social).toBe(
      'whatsappbusiness',
    );
  });

  it('omits the number option for a customer without a phone', async () => {
    installPackages('com.whatsapp');

    await sendFile(IMAGE, null);

    expect(nativeShare.shareSingle.mock.calls[0][0]).not.toHaveProperty(
      'whatsAppNumber',
    );
  });

  it('opens the share sheet, not the Play Store, without WhatsApp', async () => {
    installPackages();

    await sendFile(IMAGE);

    expect(nativeShare.shareSingle).not.toHaveBeenCalled();
    expect(nativeShare.open.mock.calls[0][0].url).toBe('file:///Order-1.png');
  });

  it('resolves when the share sheet is cancelled', async () => {
    installPackages();
    nativeShare.open.mockResolvedValue({success: false, message: 'CANCELED'});

    await expect(sendFile(IMAGE)).resolves.toBeUndefined();
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('passes an image to WhatsApp with the required message', async () => {
    Linking.canOpenURL.mockResolvedValue(true);

    await sendFile(IMAGE);

    expect(nativeShare.shareSingle.mock.calls[0][0]).toMatchObject({
      social: 'whatsapp',
      url: 'file:///Order-1.png',
      message: 'Order #1',
    });
  });

  it('passes a PDF to the share sheet although WhatsApp is installed', async () => {
    Linking.canOpenURL.mockResolvedValue(true);

    await sendFile(PDF);

    expect(nativeShare.open.mock.calls[0][0].urls).toEqual([
      'file:///Order-1.pdf',
    ]);
  });

  it('opens the share sheet, not the App Store, without WhatsApp', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    await sendFile(IMAGE);

    expect(nativeShare.shareSingle).not.toHaveBeenCalled();
    expect(nativeShare.open.mock.calls[0][0].urls).toEqual([
      'file:///Order-1.png',
    ]);
  });
});
