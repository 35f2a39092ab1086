import axios from 'axios';
import {useEffect, useState} from 'react';

const BEHAVIOR_URL = '/erp/control/aurora/behavior';
const MODE_LABELS = {
  normal: 'Answers normally',
  delay: 'Answers slowly',
  fail: 'Fails every request',
  reject: 'Rejects submissions',
};

export function ErpBehaviorSelect() {
  const [mode, setMode] = useState('normal');
  const [error, setError] = useState(null);

  useEffect(() => {
    axios.get(BEHAVIOR_URL).then(({data}) => setMode(data.mode), setError);
  }, []);

  function saveMode(nextMode) {
    setError(null);
    axios
      .put(BEHAVIOR_URL, {mode: nextMode})
      .then(() => setMode(nextMode), setError);
  }

  return (
    <>
      <label>
        Aurora Foods
        <select value={mode} onChange={event => saveMode(event.target.value)}>
          {Object.entries(MODE_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {error && <p role="alert">ERP request failed: {error.message}</p>}
    </>
  );
}
