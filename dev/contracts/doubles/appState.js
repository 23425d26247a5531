/** React Native's AppState. `setState` is the system's side. */
export function createAppStateDouble() {
  const listeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setState(state) {
      appState.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
  return appState;
}
