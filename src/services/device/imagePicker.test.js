import {launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

it.each([
  [{didCancel: true}, {status: 'cancelled'}],
  [{errorCode: 'permission'}, {status: 'denied'}],
  [
    {assets: [{uri: 'file:///a.png', type: 'image/png', fileName: 'a.png'}]},
    {
      status: 'picked',
      file: {uri: 'file:///a.png', type: 'image/png', name: 'a.png'},
    },
  ],
])('converts the response %j', async (response, expectedResult) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await imagePicker.pickImage()).toEqual(expectedResult);
});

it('rejects for any other error code', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(imagePicker.pickImage()).rejects.toThrow('failed with others');
});
