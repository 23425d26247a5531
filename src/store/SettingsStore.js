import { action, makeObservable, observableRef } from 'mobx';
import { EVENTS } from '@/core/events';

export class SettingsStore {
  constructor({ settings, events }) {
    this.values = settings.getSettings();
    this.updateSettings = settings.updateSettings;
    makeObservable(this, { values: observableRef, setValues: action });
    events.on(EVENTS.settingsChanged, (values) => this.setValues(values));
  }

  setValues(values) {
    this.values = values;
  }
}
