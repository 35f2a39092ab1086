import {Linking, Platform} from 'react-native';
import Share, {Social} from 'react-native-share';

const ANDROID_WHATSAPP_APPS = [
  {packageName: 'com.whatsapp', social: Social.Whatsapp},
  {packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness},
];

async function findAndroidWhatsApp() {
  for (const app of ANDROID_WHATSAPP_APPS) {
    const {isInstalled} = await Share.isPackageInstalled(app.packageName);
    if (isInstalled) {
      return app;
    }
  }
  return null;
}

const androidWhatsApp = {
  // Without this check, shareSingle opens the Play Store and reports success.
  async canShareToWhatsApp() {
    return (await findAndroidWhatsApp()) !== null;
  },

  async shareToWhatsApp({file, message, phoneNumber}) {
    const {social} = await findAndroidWhatsApp();
    await Share.shareSingle({
      social,
      url: file.uri,
      type: file.mimeType,
      message,
      // The library tests for the key, and would address a chat named "null".
      ...(phoneNumber && {whatsAppNumber: phoneNumber}),
    });
  },
};

const iosWhatsApp = {
  // shareSingle would send a PDF's path as text.
  async canShareToWhatsApp(file) {
    const isImage = file.mimeType.startsWith('image/');
    return isImage && Linking.canOpenURL('whatsapp://app');
  },

  // iOS cannot address a file to a number. shareSingle never settles without `message`.
  async shareToWhatsApp({file, message}) {
    await Share.shareSingle({social: Social.Whatsapp, url: file.uri, message});
  },
};

// The text is the subject, because some iOS apps drop a file that has a message.
async function openShareSheet({file, message}) {
  await Share.open({
    url: file.uri,
    type: file.mimeType,
    subject: message,
    failOnCancel: false,
  });
}

export function createShare() {
  const whatsApp = Platform.OS === 'android' ? androidWhatsApp : iosWhatsApp;
  return {...whatsApp, openShareSheet};
}
