import {screen} from '@testing-library/react-native';
import {renderApp} from './renderApp';

/** Renders the app, adds `routes` to its API and opens the Menu row that matches `name`. */
export async function openMenuItem(name, {routes = {}, ...options} = {}) {
  const app = await renderApp(options);
  Object.entries(routes).forEach(([signature, handler]) =>
    app.api.setRoute(signature, handler),
  );
  await app.user.press(await screen.findByRole('tab', {name: 'Menu'}));
  await app.user.press(await screen.findByRole('button', {name}));
  return app;
}
