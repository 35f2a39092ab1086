import {screen} from '@testing-library/react-native';
import {getPriceTableId} from '../../../../dev/api/loadCompany';
import {openMenuItem} from '../../../../dev/testing/openMenuItem';
import {refuseWith, respondWith} from '../../../../dev/testing/routeHandlers';

function createSeller(values) {
  return {
    id: 'seller-1',
    name: 'Bia Lima',
    email: 'bia@example.com',
    status: 'active',
    maxDiscountPct: '5',
    allowedPriceTableIds: [getPriceTableId('RETAIL')],
    lastSyncAt: null,
    invitedAt: null,
    ...values,
  };
}

/** The list route serves `sellers` as it is at each request. */
function openSellers(sellers, routes) {
  return openMenuItem('Sellers', {
    loginKey: 'rui',
    routes: {'GET /sellers': respondWith({sellers}), ...routes},
  });
}

async function openSeller(seller, routes) {
  const app = await openSellers([seller], routes);
  await app.user.press(await screen.findByRole('button', {name: /Bia Lima/}));
  await screen.findByLabelText('Name');
  return app;
}

async function sendInvitation(user, maxDiscount = '7,5') {
  await user.press(
    await screen.findByRole('button', {name: 'Invite a seller'}),
  );
  await user.paste(await screen.findByLabelText('Name'), ' Bia Lima ');
  await user.paste(screen.getByLabelText('E-mail'), 'Bia@Example.com ');
  await user.paste(screen.getByLabelText('Maximum discount'), maxDiscount);
  await user.press(screen.getByRole('checkbox', {name: 'Wholesale'}));
  await user.press(screen.getByRole('button', {name: 'Send invitation'}));
}

it('lists each seller’s status and last sync', async () => {
  await openSellers([createSeller({lastSyncAt: '2020-03-10T12:30:00Z'})]);

  expect(
    await screen.findByRole('button', {name: /Bia Lima/}),
  ).toHaveTextContent(/ActiveLast sync: 10 Mar 2020, 9:30/);
});

it('searches a long list regardless of accents', async () => {
  const names = ['João', 'Ana', 'Bia', 'Caio', 'Davi', 'Eva', 'Gil', 'Ivo'];
  const {user} = await openSellers(
    names.map(name => createSeller({id: name, name})),
  );

  await user.paste(
    await screen.findByPlaceholderText('Search by name or e-mail'),
    'joao',
  );

  expect(screen.getAllByRole('button', {name: /Active/})).toHaveLength(1);
});

it('says that the list needs a connection', async () => {
  await openMenuItem('Sellers', {
    loginKey: 'rui',
    arrange: ({services}) => services.connectivity.setOnline(false),
  });

  expect(await screen.findByText('Connection needed')).toBeVisible();
});

it('sends an invitation with clean values', async () => {
  const invite = respondWith(createSeller());
  const {user} = await openSellers([], {'POST /sellers': invite});

  await sendInvitation(user);

  await screen.findByText('Invitation on its way to bia@example.com');
  expect(invite.mock.calls[0][0].body).toEqual({
    name: 'Bia Lima',
    email: 'bia@example.com',
    maxDiscountPct: '7.5',
    allowedPriceTableIds: [getPriceTableId('WHOLESALE')],
  });
});

it('lists the seller once invited', async () => {
  const sellers = [];
  const {user} = await openSellers(sellers, {
    'POST /sellers': () => {
      sellers.push(createSeller({status: 'invited'}));
      return {body: sellers[0]};
    },
  });

  await sendInvitation(user);

  expect(await screen.findByText('Invited')).toBeVisible();
});

it('names the limit of the discount', async () => {
  const {user} = await openSellers([]);

  await sendInvitation(user, '101');

  expect(await screen.findByText('The maximum is 100%.')).toBeVisible();
});

it('keeps the form when the invitation is refused', async () => {
  const {user} = await openSellers([], {
    'POST /sellers': refuseWith(409, 'already_member'),
  });

  await sendInvitation(user);

  expect(
    await screen.findByText('Someone on your team already uses this e-mail.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Maximum discount')).toHaveDisplayValue('7,5');
});

it.each([
  ['invitationExpired', 'Resend invitation'],
  ['removed', 'Send invitation'],
])(
  'invites a seller who is %s again with the same limits',
  async (status, buttonName) => {
    const invite = respondWith(createSeller());
    const {user} = await openSeller(createSeller({status}), {
      'POST /sellers': invite,
    });

    await user.press(screen.getByRole('button', {name: buttonName}));

    await screen.findByText(/on its way to bia@example.com/);
    expect(invite.mock.calls[0][0].body).toMatchObject({
      maxDiscountPct: '5',
      allowedPriceTableIds: [getPriceTableId('RETAIL')],
    });
  },
);

it('removes nobody when the confirmation is cancelled', async () => {
  const remove = respondWith();
  const {user} = await openSeller(createSeller(), {
    'DELETE /sellers/:id': remove,
  });
  await user.press(screen.getByRole('button', {name: 'Remove seller'}));

  await user.press(await screen.findByRole('button', {name: 'Cancel'}));

  expect(remove).not.toHaveBeenCalled();
});

it('revokes an invitation once confirmed', async () => {
  const {user} = await openSeller(createSeller({status: 'invited'}), {
    'DELETE /sellers/seller-1': respondWith(),
  });
  await user.press(screen.getByRole('button', {name: 'Revoke invitation'}));

  await user.press(await screen.findByRole('button', {name: 'Revoke'}));

  expect(await screen.findByText('Invitation revoked')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  const {user} = await openSeller(createSeller());
  await user.press(screen.getByRole('checkbox', {name: 'Wholesale'}));

  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
