import {screen} from '@testing-library/react-native';
import {renderApp} from '../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

it('recovers from an error in a screen without losing the session', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {user} = await renderApp({
    arrange: ({services}) =>
      jest.spyOn(services.links, 'subscribe').mockImplementationOnce(() => {
        throw new Error('Injected failure');
      }),
  });

  await user.press(await screen.findByRole('button', {name: 'Reopen Mascate'}));

  expect(await screen.findByText('Today’s sales')).toBeVisible();
});
