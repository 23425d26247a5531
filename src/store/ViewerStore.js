import { action, makeObservable, observable } from 'mobx';
import { ViewerSession } from './ViewerSession';

/** Holds the sessions of the Viewers in the navigation stack, whose routes carry only an id. */
export class ViewerStore {
  isHdrPreferred = true;
  sessionsById = new Map();
  nextSessionId = 1;

  constructor() {
    makeObservable(this, { isHdrPreferred: observable, setHdrPreferred: action });
  }

  setHdrPreferred(isHdrPreferred) {
    this.isHdrPreferred = isHdrPreferred;
  }

  /** Creates a session from the options of ViewerSession and returns its id. */
  addSession(options) {
    const sessionId = this.nextSessionId;
    this.nextSessionId += 1;
    this.sessionsById.set(sessionId, new ViewerSession(options));
    return sessionId;
  }

  getSession(sessionId) {
    return this.sessionsById.get(sessionId);
  }

  removeSession(sessionId) {
    this.sessionsById.delete(sessionId);
  }
}
