import {act, screen} from '@testing-library/react-native';
import {
  exhaustCustomerUpload,
  registerCustomerOffline,
} from '../../../dev/testing/pendingUploads';
import {renderApp} from '../../../dev/testing/renderApp';
import {returnOnNextDay} from '../../../dev/testing/returnOnNextDay';

it('shows today’s total and order count', async () => {
  await renderApp();

  expect(await screen.findByText('R$3,364.39')).toBeVisible();
  expect(screen.getByText('2 orders')).toBeVisible();
});

it('shows a day’s total when its bar is pressed', async () => {
  const {user} = await renderApp();

  await user.press(
    await screen.findByRole('button', {name: 'Today · 2 orders · R$3,364.39'}),
  );

  expect(screen.getByRole('heading', {name: 'Today · 2 orders'})).toBeVisible();
});

it('counts pending uploads after an offline start', async () => {
  await renderApp({arrange: registerCustomerOffline});

  expect(await screen.findByText(/^1 pending · /)).toBeVisible();
});

it('explains a manual sync while offline', async () => {
  const {user, services} = await renderApp();
  await screen.findByText(/^Synced /);
  act(() => services.connectivity.setOnline(false));

  await user.press(
    await screen.findByRole('button', {name: /^Offline · .* Sync now$/}),
  );

  expect(
    await screen.findByText('You are offline. Mascate will sync on reconnect.'),
  ).toBeOnTheScreen();
});

it('opens a rejected order from Needs attention', async () => {
  const {user} = await renderApp();

  await user.press(
    await screen.findByText('Padaria Central · Credit limit exceeded'),
  );

  expect(
    await screen.findByRole('button', {name: 'Fix and resend'}),
  ).toBeVisible();
});

it('lists an upload whose retries ran out', async () => {
  await renderApp({arrange: exhaustCustomerUpload});

  expect(await screen.findByText('1 upload did not go out')).toBeVisible();
});

it('counts the days since the last order again on the next day', async () => {
  const {services} = await renderApp({
    arrange: phone => phone.services.connectivity.setOnline(false),
  });
  await screen.findByText('Last order 19 days ago');

  await returnOnNextDay(services);

  expect(screen.getByText('Last order 20 days ago')).toBeVisible();
});

it('repeats the last order of a customer who is due in one press', async () => {
  const {user} = await renderApp();

  await user.press(await screen.findByText('Last order 19 days ago'));

  expect(await screen.findByRole('button', {name: 'Submit'})).toBeVisible();
});
