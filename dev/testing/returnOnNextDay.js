import {act} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';

/** Sends the app to the background, and renders its return a day later. */
export async function returnOnNextDay({appState}) {
  await act(async () => appState.setForeground(false));
  jest.useFakeTimers({now: addDays(new Date(), 1)});
  await act(async () => appState.setForeground(true));
  jest.useRealTimers();
}
