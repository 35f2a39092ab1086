import {act, screen} from '@testing-library/react-native';
import {getUserId} from '../../../dev/api/loadCompany';
import {
  openEditor,
  pressLastButton,
  SUGAR,
} from '../../../dev/testing/editorSteps';

const OPEN_STEPS = {
  'the line editor': user => user.press(screen.getByText(SUGAR)),
  'a quote': user => pressLastButton(user, 'Send quote'),
  'the paste form': user => pressLastButton(user, 'Paste an order'),
  'the catalog': user => pressLastButton(user, 'Add items'),
  'a submitted order': async user => {
    await pressLastButton(user, 'Submit');
    await screen.findByRole('button', {name: 'Send mirror'});
  },
  'the discard question': user => pressLastButton(user, 'Discard'),
};

async function expireSession({api, services}) {
  await act(async () => {
    api.sessions.expireSessions();
    services.appState.setForeground(false);
    services.appState.setForeground(true);
  });
}

it.each(Object.keys(OPEN_STEPS))(
  'shows only the sign-in when the session expires on %s',
  async name => {
    const app = await openEditor();
    await OPEN_STEPS[name](app.user);

    await expireSession(app);

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', {name: 'Close'})).toHaveLength(0);
  },
);

it('warns a seller who is removed while editing a line', async () => {
  const {api, user} = await openEditor();
  await user.press(screen.getByText(SUGAR));

  await act(async () =>
    api.database.save('user', {id: getUserId('ana'), active: false}),
  );

  expect(await screen.findByText('Your access was removed')).toBeOnTheScreen();
});
