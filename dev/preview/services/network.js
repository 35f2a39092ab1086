import axios, {AxiosError} from 'axios';
import {getSettings, subscribeToSetting} from '../settings';

const xhrAdapter = axios.getAdapter('xhr');

function failInAirplaneMode(config) {
  if (getSettings().isAirplaneMode) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

export const network = {
  async httpAdapter(config) {
    failInAirplaneMode(config);
    const response = await xhrAdapter(config);
    // The response to a request in flight is lost, as it is on a phone.
    failInAirplaneMode(config);
    return response;
  },

  createWebSocket(url) {
    const socket = new WebSocket(url);
    socket.addEventListener('open', () => {
      const unsubscribe = subscribeToSetting('isAirplaneMode', isEnabled => {
        if (isEnabled) {
          socket.close();
        }
      });
      socket.addEventListener('close', unsubscribe);
    });
    return socket;
  },
};
