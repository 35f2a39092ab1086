import {getSettings} from '../settings';

export const imagePicker = {
  async pickImage() {
    if (!getSettings().hasPhotoPermission) {
      return {status: 'denied'};
    }
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    return new Promise(resolve => {
      input.onchange = () => resolve({status: 'picked', file: input.files[0]});
      input.oncancel = () => resolve({status: 'cancelled'});
      input.click();
    });
  },
};
