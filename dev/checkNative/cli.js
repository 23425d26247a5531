// npm run check:native [-- <name>…]: everything about the phone build that needs no phone toolchain.
require('../registerBabel');

require('./runChecks')
  .runChecks(process.argv.slice(2))
  .then((hasPassed) => {
    process.exitCode = hasPassed ? 0 : 1;
  });
