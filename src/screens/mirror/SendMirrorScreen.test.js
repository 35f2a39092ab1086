import {act, screen, waitFor} from '@testing-library/react-native';
import {getCustomerId} from '../../../dev/api/loadCompany';
import {renderApp} from '../../../dev/testing/renderApp';

const pressButton = async (user, name) =>
  user.press(await screen.findByRole('button', {name}));

async function openMirror(orderNumber, options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', {name: 'Orders'}));
  await app.user.paste(
    await screen.findByPlaceholderText('Search by customer or number'),
    orderNumber,
  );
  await app.user.press(await screen.findByText(new RegExp(`#${orderNumber}`)));
  await pressButton(app.user, 'Send mirror');
  await screen.findByTestId('mirror-document');
  return app;
}

async function shareByWhatsApp({user, services}) {
  await pressButton(user, 'WhatsApp');
  await waitFor(() => expect(services.share.requests).toHaveLength(1));
  return services.share.requests[0];
}

async function sendEmail({user}) {
  await pressButton(user, 'E-mail');
  await pressButton(user, 'Send e-mail');
}

describe('WhatsApp', () => {
  it("receives the image and the customer's number", async () => {
    const app = await openMirror('10505');
    app.services.share.setWhatsAppInstalled(true);

    expect(await shareByWhatsApp(app)).toMatchObject({
      target: 'whatsApp',
      phoneNumber: '5519999990000',
      message: 'Aurora Foods · Order #10505 · R$1,412.71',
      file: {name: 'Order-10505.png', mimeType: 'image/png'},
    });
  });

  it('receives a PDF when that format is chosen', async () => {
    const app = await openMirror('10505');

    await app.user.press(screen.getByRole('radio', {name: 'PDF'}));

    expect((await shareByWhatsApp(app)).file.name).toBe('Order-10505.pdf');
  });

  it('receives a PDF for an order that is too long for an image', async () => {
    const app = await openMirror('10515');

    expect((await shareByWhatsApp(app)).file.name).toBe('Order-10515.pdf');
  });

  it('reports a file that cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const {user, services} = await openMirror('10505');
    services.files.setWriteFailing(true);

    await pressButton(user, 'WhatsApp');

    expect(
      await screen.findByText(/The file could not be shared/),
    ).toBeOnTheScreen();
  });
});

it('opens the share sheet on request although WhatsApp is installed', async () => {
  const {user, services} = await openMirror('10505');
  services.share.setWhatsAppInstalled(true);

  await pressButton(user, 'Share with another app');

  await waitFor(() =>
    expect(services.share.requests).toMatchObject([{target: 'shareSheet'}]),
  );
});

describe('e-mail', () => {
  it("goes to the customer's address by default", async () => {
    const app = await openMirror('10505');

    await sendEmail(app);

    await screen.findByText(/^Sent /);
    expect(app.api.database.list('mirrorEmail')).toMatchObject([
      {to: 'compras@boavista.example'},
    ]);
  });

  it('asks for a recipient when the customer has no address', async () => {
    const app = await openMirror('10505', {
      async arrange({api, stores}) {
        api.erp.changeCustomer(getCustomerId('C-001'), {email: null});
        await stores.sync.syncNow();
      },
    });

    await sendEmail(app);

    expect(
      await screen.findByText('Enter the recipient’s e-mail'),
    ).toBeOnTheScreen();
  });

  it('waits for a connection', async () => {
    const app = await openMirror('10505');
    await act(async () => app.services.connectivity.setOnline(false));

    await sendEmail(app);

    expect(await screen.findByText('Will send on reconnect')).toBeOnTheScreen();
  });

  it('shows why the delivery failed', async () => {
    const app = await openMirror('10505');
    await sendEmail(app);
    await screen.findByText(/^Sent /);
    const [{id}] = app.api.database.list('mirrorEmail');

    await act(async () =>
      app.api.database.save('mirrorEmail', {
        id,
        status: 'failed',
        failureCode: 'recipient_refused',
      }),
    );

    expect(
      await screen.findByText(/this address was refused/),
    ).toBeOnTheScreen();
  });

  it('keeps the typed recipient when it cannot be stored', async () => {
    const app = await openMirror('10505');
    app.services.storage.setWriteFailing(true);

    await sendEmail(app);

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Recipient')).toHaveDisplayValue(
      'compras@boavista.example',
    );
  });
});
