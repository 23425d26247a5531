import { useEffect, useState } from 'react';
import { callControl } from './callApi';

const POLL_INTERVAL_MS = 1000;
const SLOW_DELAY_MS = 300;
const AMPLE_FREE_BYTES = 64 * 1024 ** 3;

function Choice({ title, options, value, onChange }) {
  return (
    <label>
      {title}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function Switch({ title, isOn, onChange }) {
  return (
    <label>
      {title}
      <input type="checkbox" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

function VolumeSwitches({ volume, runControl }) {
  const bindField = (name) => (value) => runControl('updateVolume', volume.id, { [name]: value });
  return (
    <fieldset>
      <legend>Drive: {volume.name}</legend>
      <Choice
        title="Kind"
        options={['local', 'external', 'network']}
        value={volume.kind}
        onChange={bindField('kind')}
      />
      <Switch title="Connected" isOn={volume.isConnected} onChange={bindField('isConnected')} />
      <Switch title="Has a trash" isOn={volume.hasTrash} onChange={bindField('hasTrash')} />
      <Switch title="Full" isOn={volume.isFull} onChange={bindField('isFull')} />
      <Switch
        title="Slow"
        isOn={volume.delayMs > 0}
        onChange={(isOn) => bindField('delayMs')(isOn ? SLOW_DELAY_MS : 0)}
      />
      <button onClick={() => runControl('revokeAccess', volume.id)}>Revoke access</button>
    </fieldset>
  );
}

function SystemSwitches({ state, runControl }) {
  const bindField = (name) => (value) => runControl('updateState', { [name]: value });

  async function copyImage(event) {
    const [file] = event.target.files;
    bindField('clipboardImage')(file ? new Uint8Array(await file.arrayBuffer()) : null);
  }

  return (
    <fieldset>
      <legend>System</legend>
      <Choice
        title="AI endpoint"
        options={['succeed', 'delay', 'networkError', 'serverError']}
        value={state.embeddingMode}
        onChange={bindField('embeddingMode')}
      />
      <Choice
        title="Photo location permission"
        options={['notRequired', 'granted', 'denied', 'blocked']}
        value={state.mediaLocationStatus}
        onChange={bindField('mediaLocationStatus')}
      />
      <Switch
        title="Phone storage full"
        isOn={state.freeBytes === 0}
        onChange={(isOn) => bindField('freeBytes')(isOn ? 0 : AMPLE_FREE_BYTES)}
      />
      <Switch
        title="Local network allowed"
        isOn={state.isLocalNetworkAllowed}
        onChange={bindField('isLocalNetworkAllowed')}
      />
      <Switch
        title="HDR display"
        isOn={state.isHdrSupported}
        onChange={bindField('isHdrSupported')}
      />
      <label>
        Clipboard image
        <input type="file" accept="image/*" onChange={copyImage} />
      </label>
      <button onClick={() => runControl('injectCopyFault', 'fail')}>Fail the next copy</button>
      <button onClick={() => runControl('injectCopyFault', 'corrupt')}>
        Corrupt the next copy
      </button>
    </fieldset>
  );
}

export function SwitchPanel() {
  const [snapshot, setSnapshot] = useState(null);

  useEffect(() => {
    const refreshSnapshot = () => callControl('getSnapshot').then(setSnapshot);
    refreshSnapshot();
    const timer = setInterval(refreshSnapshot, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function runControl(...call) {
    await callControl(...call);
    setSnapshot(await callControl('getSnapshot'));
  }

  if (!snapshot) {
    return null;
  }
  return (
    <>
      {snapshot.volumes.map((volume) => (
        <VolumeSwitches key={volume.id} volume={volume} runControl={runControl} />
      ))}
      <SystemSwitches state={snapshot.state} runControl={runControl} />
      <fieldset>
        <legend>Share sheet</legend>
        <output>{snapshot.sharedPaths.join('\n') || 'Nothing was shared yet.'}</output>
      </fieldset>
    </>
  );
}
