import {launchImageLibrary} from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1024,
  maxHeight: 1024,
  // iOS then converts HEIC photos to JPEG.
  assetRepresentationMode: 'compatible',
};

export const imagePicker = {
  async pickImage() {
    const {assets, didCancel, errorCode, errorMessage} =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    if (errorCode) {
      throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
    }
    const [{uri, type, fileName}] = assets;
    return {status: 'picked', file: {uri, type, name: fileName}};
  },
};
