import axios from 'axios';
import { useState } from 'react';

import TEST_LOGINS from '../testLogins.json';
import { API_BASE_URL } from './apiBaseUrl';

const MODEL_BEHAVIOURS = {
  draft: 'Drafts',
  invention: 'Invents a sentence',
  delay: 'Takes 5 seconds',
  error: 'Returns 500',
  timeout: 'Times out',
  refusal: 'Refuses',
  cutOff: 'Is cut off',
};
const BIOMETRIC_RESULTS = {
  success: 'Matches',
  failed: 'Fails',
  cancelled: 'Is cancelled',
  unavailable: 'Is locked out',
};
const PERMISSION_STATUSES = { undetermined: 'Allowed when asked', denied: 'Refused' };
const SPEECH_AVAILABILITIES = {
  ready: 'Ready',
  modelRequired: 'Needs a download',
  unsupportedSystem: 'Unsupported',
};
const NETWORK_STATES = { online: 'Online', offline: 'Offline' };

export function ControlPanel({ controls, onRestart }) {
  const [message, setMessage] = useState('');

  async function callDevRoute(method, path, bodies, successMessage) {
    try {
      const url = `${API_BASE_URL}/dev${path}`;
      await Promise.all(bodies.map(data => axios({ method, url, data })));
      setMessage(successMessage);
    } catch (error) {
      setMessage(`${path} failed: ${error.message}`);
    }
  }

  function updateTestUsers(action, successMessage) {
    const bodies = TEST_LOGINS.users.map(({ email }) => ({ email }));
    return callDevRoute('POST', `/users/${action}`, bodies, successMessage);
  }

  function showDialledNumber() {
    setMessage(`Last number dialled: ${controls.getDialledNumbers().at(-1) ?? 'none'}`);
  }

  return (
    <aside className="control-panel">
      <h1>Stillnote preview</h1>
      <p>The phone app on the real server, with stand-ins for the device and the model.</p>

      <h2>Test logins</h2>
      {TEST_LOGINS.users.map(({ email, description }) => (
        <p key={email}>
          <code>{email}</code> · {description}
        </p>
      ))}
      <p>
        Password <code>{TEST_LOGINS.password}</code> · Code <code>{TEST_LOGINS.code}</code>
      </p>

      <h2>Phone</h2>
      <button onClick={controls.goToBackground}>Background</button>
      <button onClick={controls.goToForeground}>Foreground</button>
      <button onClick={controls.receiveCall}>Incoming call</button>
      <button onClick={onRestart}>Kill and reopen</button>
      <button onClick={showDialledNumber}>Last number dialled</button>
      <Choice
        label="Network"
        options={NETWORK_STATES}
        defaultValue={controls.isConnected() ? 'online' : 'offline'}
        onChange={state => controls.setConnected(state === 'online')}
      />
      <Choice label="Face ID" options={BIOMETRIC_RESULTS} onChange={controls.setBiometricResult} />
      <Choice
        label="Microphone"
        options={PERMISSION_STATUSES}
        onChange={controls.setPermissionStatus}
      />
      <Choice
        label="Speech model"
        options={SPEECH_AVAILABILITIES}
        onChange={controls.setSpeechAvailability}
      />

      <h2>Server</h2>
      <Choice
        label="Language model"
        options={MODEL_BEHAVIOURS}
        onChange={behaviour => callDevRoute('PUT', '/model', [{ behaviour }], 'Model updated.')}
      />
      <button onClick={() => updateTestUsers('expire-sessions', 'The next request gets a 401.')}>
        Force 401
      </button>
      <button onClick={() => updateTestUsers('lock', 'The next sign-in gets a 423.')}>
        Force 423
      </button>
      <button onClick={() => updateTestUsers('unlock', 'Accounts unlocked.')}>
        Unlock accounts
      </button>
      <p role="status">{message}</p>
    </aside>
  );
}

function Choice({ label, options, defaultValue, onChange }) {
  return (
    <label>
      {label}
      <select defaultValue={defaultValue} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
