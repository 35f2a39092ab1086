import {act, fireEvent, screen} from '@testing-library/react-native';
import {getUserId} from '../../../dev/api/loadCompany';
import {getLogin} from '../../../dev/testing/createTestPhone';
import {registerCustomerOffline} from '../../../dev/testing/pendingUploads';
import {renderApp} from '../../../dev/testing/renderApp';

const ana = getLogin('ana');

async function submitSignIn(user, {email, password}) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', {name: 'Sign in'}));
}

describe('sign-in', () => {
  it('names each empty field', async () => {
    const {user} = await renderApp({loginKey: null});

    await submitSignIn(user, {email: ' ', password: ''});

    expect(await screen.findByText('Enter your e-mail.')).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
  });

  it('reports a wrong password and keeps the e-mail', async () => {
    const {user} = await renderApp({loginKey: null});

    await submitSignIn(user, {email: ana.email, password: 'incorrect'});

    expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'ana@aurora.example',
    );
  });

  it('shows "Connection needed" offline', async () => {
    const {user} = await renderApp({loginKey: null, isOnline: false});

    await submitSignIn(user, ana);

    expect(await screen.findByText('Connection needed')).toBeVisible();
  });

  it('follows a phone set to Portuguese', async () => {
    await renderApp({loginKey: null, languageTag: 'pt-PT'});

    expect(await screen.findByRole('button', {name: 'Entrar'})).toBeVisible();
  });
});

describe('first sync', () => {
  it('names what is being downloaded', async () => {
    const {user, network} = await renderApp({loginKey: null});
    let releaseRequest;
    const heldRequest = new Promise(resolve => {
      releaseRequest = resolve;
    });
    network.selectFault = ({query}) =>
      query.entity === 'price' ? heldRequest : undefined;

    await submitSignIn(user, ana);

    expect(await screen.findByText('Prices')).toBeVisible();
    expect(screen.getByText('Getting Aurora Foods ready')).toBeVisible();
    await act(async () => releaseRequest());
  });

  it('reaches Home when a failed download is retried', async () => {
    const {user, network} = await renderApp({loginKey: null});
    network.selectFault = ({path}) =>
      path === '/sync/pull' ? 'serverError' : undefined;
    await submitSignIn(user, ana);
    await screen.findByText('The sync stopped');
    const retryButton = screen.getByRole('button', {name: 'Try again'});
    network.selectFault = () => undefined;

    fireEvent.press(retryButton);

    expect(await screen.findByText('Today’s sales')).toBeVisible();
  });
});

describe('a removed seller', () => {
  async function renderRemovedSeller() {
    const app = await renderApp({arrange: registerCustomerOffline});
    await screen.findByText('Today’s sales');
    app.api.database.save('user', {id: getUserId('ana'), active: false});
    act(() => app.services.connectivity.setOnline(true));
    await screen.findByText('Your access was removed');
    return app;
  }

  it('is told which uploads will be lost', async () => {
    await renderRemovedSeller();

    expect(screen.getByText(/^1 pending upload will be lost/)).toBeVisible();
    expect(screen.getByText('Customer · Mercearia Sol')).toBeVisible();
  });

  it('returns to sign-in after the wipe', async () => {
    const {user} = await renderRemovedSeller();

    await user.press(screen.getByRole('button', {name: 'Erase and sign out'}));

    expect(await screen.findByText('Welcome to Mascate')).toBeVisible();
  });
});

it('asks for the password again when the session has expired', async () => {
  await renderApp({arrange: ({api}) => api.sessions.expireSessions()});

  expect(await screen.findByText('Sign in again')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'ana@aurora.example',
  );
});

it('asks a signed-in user to sign out before opening an invitation', async () => {
  await renderApp({initialUrl: 'mascate://invite?token=abc'});

  expect(
    await screen.findByText('Sign out first, then open the link again.'),
  ).toBeOnTheScreen();
});
