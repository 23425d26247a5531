const { requireBundle } = require('./requireBundle');

requireBundle(require.resolve('./runScan'))
  .then(({ runScan }) => runScan(process.argv.slice(2), process))
  .then((exitCode) => {
    process.exitCode = exitCode;
  });
