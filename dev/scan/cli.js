require('../registerBabel');

require('./runScan')
  .runScan(process.argv.slice(2), process)
  .then((exitCode) => {
    process.exitCode = exitCode;
  });
