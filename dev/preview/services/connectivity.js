import {createSubject} from '../../testing/createSubject';
import {getSettings, subscribeToSetting} from '../settings';

function readState() {
  const {isAirplaneMode, isWifi} = getSettings();
  const isOnline = navigator.onLine && !isAirplaneMode;
  return {isOnline, isWifi: isOnline && isWifi};
}

export function createConnectivity() {
  const {setValue, subscribe} = createSubject(readState());
  const updateState = () => setValue(readState());

  subscribeToSetting('isAirplaneMode', updateState);
  subscribeToSetting('isWifi', updateState);
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  return {subscribe};
}
