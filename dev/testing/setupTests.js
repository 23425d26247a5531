import { format } from 'node:util';
import { runCleanups } from './cleanup';

let consoleMessages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...parameters) => consoleMessages.push(format(...parameters));
}

afterEach(async () => {
  await runCleanups();
  const unexpectedMessages = consoleMessages;
  consoleMessages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${unexpectedMessages.join('\n')}`);
  }
});
