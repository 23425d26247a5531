import { action, autorun, makeObservable, observableRef, when } from 'mobx';
import { EVENTS } from '@/core/events';

export class FileOperationsStore {
  constructor({ fileOperations, events }) {
    /** The running operation as `{ operation, progress, cancelRecovery }`, or null. */
    this.activity = fileOperations.getActivity();
    makeObservable(this, { activity: observableRef, setActivity: action });
    events.on(EVENTS.operationProgress, (activity) => this.setActivity(activity));
  }

  /** Cancels the running operation if it was resumed after an interruption; otherwise undefined. */
  get cancelRecovery() {
    return this.activity?.cancelRecovery;
  }

  setActivity(activity) {
    this.activity = activity;
  }

  /** Connects the recovery of `cancelRecovery` to a progress dialog, and resolves when it ends. */
  async followRecovery(cancelRecovery, { signal, onProgress }) {
    signal.addEventListener('abort', cancelRecovery);
    const stopReporting = autorun(() => onProgress(this.activity?.progress?.fraction ?? null));
    await when(() => this.cancelRecovery !== cancelRecovery);
    stopReporting();
  }
}
