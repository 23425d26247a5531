import { parseSync, traverse } from '@babel/core';
import { createSourceReader, NATIVE_EXTENSIONS } from './nativeSyntax';
import { findSourceFiles, listNames, readText } from './repository';

/** For each local module: its registered name, and the adapter and variable that call it. */
const MODULES = {
  'scoped-storage': { name: 'ScopedStorage', adapter: 'fileSystem', variable: 'scopedStorage' },
  'hdr-display': { name: 'HdrDisplay', adapter: 'display', variable: 'hdrDisplay' },
};

/** Maps the name of each method that `sourceText` calls on `variable` to its argument count. */
function readCalls(sourceText, variable) {
  const argumentCounts = {};
  traverse(parseSync(sourceText, { configFile: false }), {
    CallExpression({ node }) {
      if (node.callee.object?.name === variable) {
        argumentCounts[node.callee.property.name] = node.arguments.length;
      }
    },
  });
  return argumentCounts;
}

function compareModule(directoryName, sources) {
  const { name, adapter, variable } = MODULES[directoryName];
  const source = sources.find(({ filePath }) => filePath.includes(`/${name}Module.`));
  if (!source || !readText(source.filePath).includes(`Name("${name}")`)) {
    return [`modules/${directoryName} does not register ${name} on both platforms`];
  }
  const calls = readCalls(readText(`src/adapters/${adapter}.js`), variable);
  return Object.keys({ ...calls, ...source.functions })
    .filter((functionName) => calls[functionName] !== source.functions[functionName])
    .map(
      (functionName) =>
        `${functionName} has parameter count ${source.functions[functionName] ?? 'none'} in ` +
        `${source.filePath} and ${calls[functionName] ?? 'none'} in src/adapters/${adapter}.js`,
    );
}

/** Lists the files of `extension` that a patch edits. */
function findPatchedFiles(extension) {
  return listNames('patches')
    .flatMap((fileName) => [...readText('patches', fileName).matchAll(/^\+\+\+ b\/(.+)$/gm)])
    .map(([, filePath]) => filePath)
    .filter((filePath) => filePath.endsWith(extension));
}

async function checkLanguage(extension) {
  const readSource = await createSourceReader(extension);
  const filePaths = [...(await findSourceFiles([`*${extension}`])), ...findPatchedFiles(extension)];
  const sources = filePaths.map((filePath) => ({ filePath, ...readSource(readText(filePath)) }));
  return [
    ...sources
      .filter(({ errorLine }) => errorLine !== null)
      .map(({ filePath, errorLine }) => `${filePath}:${errorLine} has a syntax error`),
    ...Object.keys(MODULES).flatMap((directoryName) => compareModule(directoryName, sources)),
  ];
}

/** Parses all Kotlin and Swift, and compares the modules' functions with the adapters' calls. */
export async function checkModules() {
  const problems = [];
  for (const extension of NATIVE_EXTENSIONS) {
    problems.push(...(await checkLanguage(extension)));
  }
  return problems;
}
