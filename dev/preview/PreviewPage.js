import { useState } from 'react';
import { SwitchPanel } from './SwitchPanel';

const SCREEN_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  Landscape: { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
};

/** The app in a phone-sized frame, with the simulated phone's switches beside it. */
export function PreviewPage() {
  const [sizeName, setSizeName] = useState('Phone');
  const [entryName, setEntryName] = useState('app');
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <div className="preview">
      <iframe
        key={`${sizeName} ${launchCount}`}
        title="Proofsheet"
        src={`/?${entryName}`}
        style={SCREEN_SIZES[sizeName]}
      />
      <aside>
        <h1>Proofsheet preview</h1>
        <fieldset>
          <legend>Phone</legend>
          <label>
            Screen
            <select value={sizeName} onChange={(event) => setSizeName(event.target.value)}>
              {Object.keys(SCREEN_SIZES).map((name) => (
                <option key={name}>{name}</option>
              ))}
            </select>
          </label>
          <label>
            Entry point
            <select value={entryName} onChange={(event) => setEntryName(event.target.value)}>
              <option value="app">App</option>
              <option value="deviceCheck">Device check</option>
            </select>
          </label>
          <button onClick={() => setLaunchCount(launchCount + 1)}>Kill and restart the app</button>
        </fieldset>
        <SwitchPanel />
      </aside>
    </div>
  );
}
