require('../registerBabel');

require('./runChecks')
  .runChecks({ corpusDirectory: process.env.CORPUS_DIRECTORY, nameFilter: process.argv[2] })
  .then((isSuccessful) => {
    process.exitCode = isSuccessful ? 0 : 1;
  });
