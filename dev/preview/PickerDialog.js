import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { getParentPath, joinPath } from '@/core/paths';
import { callControl } from './callApi';

/** `location` is `{ volume, path }`, or null for the list of volumes. */
async function listEntries(location) {
  if (location === null) {
    const { volumes } = await callControl('getSnapshot');
    return volumes
      .filter((volume) => volume.isConnected)
      .map((volume) => ({ name: volume.name, isDirectory: true, volume, path: '' }));
  }
  const entries = await callControl('listVolume', location.volume.id, location.path);
  return entries.map((entry) => ({
    ...entry,
    volume: location.volume,
    path: joinPath(location.path, entry.name),
  }));
}

function PickerDialog({ entryType, onClose }) {
  const [location, setLocation] = useState(null);
  const [entries, setEntries] = useState([]);

  useEffect(() => {
    listEntries(location).then(setEntries);
  }, [location]);

  const pickEntry = ({ volume, path }) => callControl('queuePick', volume.id, path).then(onClose);
  const openParent = () =>
    setLocation(location.path === '' ? null : { ...location, path: getParentPath(location.path) });

  return (
    <div className="picker" role="dialog" aria-label="System picker">
      <header>
        {location && <button onClick={openParent}>‹ Back</button>}
        <strong>{location ? joinPath(location.volume.name, location.path) : 'Locations'}</strong>
        <button onClick={onClose}>Cancel</button>
      </header>
      <main>
        {entries.map((entry, index) => (
          <button
            key={index}
            disabled={!entry.isDirectory && entryType === 'directory'}
            onClick={() => (entry.isDirectory ? setLocation(entry) : pickEntry(entry))}
          >
            {entry.name}
            {entry.isDirectory && <span aria-hidden>›</span>}
          </button>
        ))}
      </main>
      {location && entryType === 'directory' && (
        <footer>
          <button onClick={() => pickEntry(location)}>Use this folder</button>
        </footer>
      )}
    </div>
  );
}

/** Stands in for the system picker: queues the user's pick on the device, if there is one. */
export function showPickerDialog(entryType) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise((resolve) => {
    function closeDialog() {
      root.unmount();
      container.remove();
      resolve();
    }
    root.render(<PickerDialog entryType={entryType} onClose={closeDialog} />);
  });
}
