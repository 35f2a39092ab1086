import {act, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';

const HIDDEN = {includeHiddenElements: true};

async function openCatalogOffline() {
  const app = await renderApp();
  const catalogTab = await screen.findByRole('tab', {name: 'Catalog'});
  await act(async () => app.services.connectivity.setOnline(false));
  await app.user.press(catalogTab);
  await screen.findAllByTestId('item-photo-placeholder', HIDDEN);
  return app;
}

it('shows a placeholder offline for a photo that is not cached', async () => {
  await openCatalogOffline();

  expect(screen.queryAllByTestId('item-photo', HIDDEN)).toHaveLength(0);
});

it('replaces the placeholder with the photo on reconnection', async () => {
  const {services} = await openCatalogOffline();

  await act(async () => services.connectivity.setOnline(true));

  await waitFor(() =>
    expect(screen.queryAllByTestId('item-photo', HIDDEN)).not.toHaveLength(0),
  );
});
