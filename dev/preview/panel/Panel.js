import {useRef, useSyncExternalStore} from 'react';
import {TEST_LOGINS} from '../../data/logins';
import {getSettings, setSettings, subscribeToSettings} from '../settings';
import {ErpBehaviorSelect} from './ErpBehaviorSelect';

const SETTING_LABELS = {
  isAirplaneMode: 'Airplane mode',
  isWifi: 'On Wi-Fi',
  isForeground: 'App in the foreground',
  isWhatsAppInstalled: 'WhatsApp installed',
  hasPhotoPermission: 'Photo permission',
  isLargeText: 'Large text',
};

function TestLogins() {
  return TEST_LOGINS.map(({name, email, password, role, companyName}) => (
    <p key={email}>
      <strong>{name}</strong>, {role} at {companyName}
      <br />
      <code>{email}</code> <code>{password}</code>
    </p>
  ));
}

function SettingSwitches() {
  const settings = useSyncExternalStore(subscribeToSettings, getSettings);

  return Object.entries(SETTING_LABELS).map(([name, label]) => (
    <label key={name}>
      {label}
      <input
        type="checkbox"
        checked={settings[name]}
        onChange={event => setSettings({[name]: event.target.checked})}
      />
    </label>
  ));
}

export function Panel() {
  const phoneRef = useRef(null);
  const getPhoneWindow = () => phoneRef.current.contentWindow;

  return (
    <main>
      <iframe ref={phoneRef} title="Phone" src={window.location.href} />
      <aside>
        <h1>Mascate preview</h1>
        <section>
          <h2>Test logins</h2>
          <TestLogins />
        </section>
        <section>
          <h2>Phone</h2>
          <SettingSwitches />
          <button onClick={() => getPhoneWindow().location.reload()}>
            Restart the app
          </button>
          <form
            action={form =>
              getPhoneWindow().preview.receiveUrl(form.get('url'))
            }
          >
            <input name="url" aria-label="Link" placeholder="mascate://" />
            <button>Open link</button>
          </form>
        </section>
        <section>
          <h2>ERP</h2>
          <ErpBehaviorSelect />
        </section>
      </aside>
    </main>
  );
}
