import { isPartialDate, shiftPartialDate } from '@/core/partialDates';

/**
 * A corrected date outranks the one in the file. `options` is `{ signal, onProgress }`, and the
 * result is a change for `undoChange`.
 */
export function createDateService({ userData }) {
  function changeDates(rowIds, getValue, options) {
    return userData.changeValues({ name: 'userDate', rowIds, getValue }, options);
  }

  async function setDate(rowIds, date, options) {
    if (!isPartialDate(date)) {
      throw new RangeError(`date must be a year, month, day or time, received ${date}`);
    }
    return changeDates(rowIds, () => date, options);
  }

  /** Moves the dates by `amount`, as shiftPartialDate takes it. An undated photo stays undated. */
  async function shiftDate(rowIds, amount, options) {
    if (!Object.values(amount).every(Number.isInteger)) {
      throw new RangeError(`amount must hold integers, received ${JSON.stringify(amount)}`);
    }
    function getShiftedDate({ knownDate, value }) {
      const date = shiftPartialDate(knownDate, amount) ?? knownDate;
      return date === knownDate ? value : date;
    }
    return changeDates(rowIds, getShiftedDate, options);
  }

  return {
    setDate,
    shiftDate,
    /** Returns the files to their own dates. */
    resetDate: (rowIds, options) => changeDates(rowIds, () => null, options),
    undoChange: userData.undoChange,
  };
}
