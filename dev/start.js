// npm run dev [-- <directory>…]: serves the preview, and offers each directory in its picker.
const fs = require('node:fs');
const path = require('node:path');
const { EXPO_ENVIRONMENT } = require('./expoEnvironment');

const port = process.env.PORT ?? '8081';
const directories = process.argv
  .slice(2)
  .map((directory) => path.resolve(process.env.INIT_CWD ?? '.', directory));

for (const directory of directories) {
  if (!fs.statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    console.error(`Each argument must be a directory, received ${directory}`);
    process.exit(2);
  }
}

Object.assign(process.env, EXPO_ENVIRONMENT, { PREVIEW_DIRECTORIES: JSON.stringify(directories) });
console.log(`Proofsheet preview: http://localhost:${port}`);
process.argv = [process.argv[0], 'expo', 'start', __dirname, '--localhost', '--port', port];
require('expo/bin/cli');
