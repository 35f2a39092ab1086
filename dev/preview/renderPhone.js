import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import './phone.css';
import {createPreviewServices} from './services/createPreviewServices';
import {setSettings, subscribeToSetting} from './settings';

export async function renderPhone() {
  const services = createPreviewServices();

  // The panel and the end-to-end tests control the simulated phone through this.
  window.preview = {
    setSettings,
    receiveUrl: services.links.receiveUrl,
    openedUrls: services.links.openedUrls,
    setClipboardText: services.clipboard.setText,
  };
  subscribeToSetting('isLargeText', isLargeText =>
    document.body.classList.toggle('large-text', isLargeText),
  );

  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
}
