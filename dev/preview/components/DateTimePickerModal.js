import { createPortal } from 'react-dom';
import { toWallClock } from '@/core/wallClock';

const SCRIM_STYLE = {
  position: 'fixed',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  background: 'rgba(0, 0, 0, 0.4)',
};
const FORM_STYLE = { display: 'grid', gap: 12, padding: 20, background: '#f6f6f8' };
const CONTROL_STYLE = { minHeight: 44, font: '16px system-ui' };

/** react-native-modal-datetime-picker in `date` mode, as the browser's date input. */
export function DateTimePickerModal({ isVisible, date, onConfirm, onCancel }) {
  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(new Date(`${new FormData(event.target).get('day')}T12:00:00`));
  }

  if (!isVisible) {
    return null;
  }
  return createPortal(
    <div role="dialog" aria-label="Date picker" style={SCRIM_STYLE}>
      <form style={FORM_STYLE} onSubmit={handleSubmit}>
        <input
          required
          type="date"
          name="day"
          aria-label="Day"
          defaultValue={toWallClock(date.getTime()).slice(0, 10)}
          style={CONTROL_STYLE}
        />
        <button style={CONTROL_STYLE}>OK</button>
        <button type="button" style={CONTROL_STYLE} onClick={onCancel}>
          Cancel
        </button>
      </form>
    </div>,
    document.body,
  );
}
