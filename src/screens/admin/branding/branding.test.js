import {screen} from '@testing-library/react-native';
import {serializeCompany} from '../../../../dev/api/pull';
import {openMenuItem} from '../../../../dev/testing/openMenuItem';
import {refuseWith} from '../../../../dev/testing/routeHandlers';

function saveCompany({database}, changes) {
  database.save('company', {id: serializeCompany(database).id, ...changes});
  return {body: serializeCompany(database)};
}

async function openBranding(routes) {
  const app = await openMenuItem('Branding', {loginKey: 'rui', routes});
  await screen.findByText('Preview');
  return app;
}

it('previews a swatch before it is saved', async () => {
  const {user} = await openBranding();

  await user.press(screen.getByRole('radio', {name: 'Green'}));

  expect(screen.getByRole('button', {name: 'Save'})).toHaveStyle({
    backgroundColor: '#0b7a55',
  });
});

it('saves a typed colour as #RRGGBB', async () => {
  const {user, api} = await openBranding({
    'PUT /company/branding': ({body}, server) => saveCompany(server, body),
  });
  await user.paste(screen.getByLabelText('Secondary colour'), 'f80 ');

  await user.press(screen.getByRole('button', {name: 'Save'}));

  await screen.findByText('Saved. Sellers see it at their next sync.');
  expect(serializeCompany(api.database)).toMatchObject({
    primaryColor: '#1652F0',
    secondaryColor: '#FF8800',
  });
});

it('explains an invalid colour', async () => {
  const {user} = await openBranding();

  await user.paste(screen.getByLabelText('Primary colour'), 'navy');

  expect(await screen.findByText(/^Use six digits or letters/)).toBeVisible();
});

it.each([
  [{status: 'denied'}, /^Allow Mascate to use your photos/],
  [
    {status: 'picked', file: new Blob(['text'])},
    /^That file could not be read as a picture/,
  ],
])(
  'keeps the logo and gives the cause after the picker result %j',
  async (result, expectedMessage) => {
    const {user, services} = await openBranding({
      'PUT /company/logo': refuseWith(422, 'image_invalid'),
    });
    services.imagePicker.setResult(result);

    await user.press(screen.getByRole('button', {name: 'Change logo'}));

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(
      await screen.findAllByTestId('company-logo', {
        includeHiddenElements: true,
      }),
    ).not.toHaveLength(0);
  },
);

it('removes the logo once confirmed', async () => {
  const {user} = await openBranding({
    'DELETE /company/logo': (_, server) => saveCompany(server, {logoUrl: null}),
  });
  await user.press(screen.getByRole('button', {name: 'Remove logo'}));

  await user.press(await screen.findByRole('button', {name: 'Remove'}));

  expect(await screen.findByRole('button', {name: 'Add logo'})).toBeVisible();
});
