import { format } from 'node:util';
import { runCleanups } from './cleanup';

// @react-navigation/stack 7.12 reads InteractionManager, which React Native 0.86 deprecates.
const KNOWN_LIBRARY_WARNING = 'InteractionManager has been deprecated';

let consoleMessages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...parameters) => consoleMessages.push(format(...parameters));
}

afterEach(async () => {
  await runCleanups();
  const unexpectedMessages = consoleMessages.filter(
    (message) => !message.startsWith(KNOWN_LIBRARY_WARNING),
  );
  consoleMessages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${unexpectedMessages.join('\n')}`);
  }
});
