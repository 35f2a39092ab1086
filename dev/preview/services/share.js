import {createRoot} from 'react-dom/client';
import {getSettings} from '../settings';

function ShareSheet({title, file, message, phoneNumber, onClose}) {
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      className="share-sheet"
      aria-label={title}
      onClose={onClose}
    >
      <h2>{title}</h2>
      {phoneNumber && <p>To +{phoneNumber}</p>}
      <p>{message}</p>
      <p>
        <a href={file.uri} download={file.name}>
          {file.name}
        </a>
      </p>
      {file.mimeType.startsWith('image/') && (
        <img src={file.uri} alt={file.name} />
      )}
      <button onClick={onClose}>Close</button>
    </dialog>
  );
}

async function showShareSheet(title, request) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  await new Promise(resolve =>
    root.render(<ShareSheet title={title} {...request} onClose={resolve} />),
  );
  root.unmount();
  container.remove();
}

export const share = {
  canShareToWhatsApp: async () => getSettings().isWhatsAppInstalled,
  shareToWhatsApp: request => showShareSheet('WhatsApp', request),
  openShareSheet: request => showShareSheet('Share sheet', request),
};
