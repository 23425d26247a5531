// Lets a Node entry point load src/ and dev/ through the project's Babel configuration.
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '..');

require('@babel/register')({
  cwd: repositoryRoot,
  configFile: path.join(repositoryRoot, 'babel.config.js'),
  // Babel then keeps the classes and async functions that the phone's Hermes runs.
  caller: { engine: 'hermes' },
});
