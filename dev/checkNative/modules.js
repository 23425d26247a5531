import { parseSync, traverse } from '@babel/core';
import { createSourceReader, NATIVE_EXTENSIONS } from './nativeSyntax';
import { findSourceFiles, listNames, readText } from './repository';

/** Maps each local module's registered name to the variable that holds it in the adapters. */
const MODULES = {
  ScopedStorage: 'scopedStorage',
  HdrDisplay: 'hdrDisplay',
};

/** Maps the name of each method that the adapters call on `variable` to its argument count. */
function readCalls(variable) {
  const argumentCounts = {};
  const sourceTexts = listNames('src/adapters').map((name) => readText('src/adapters', name));
  for (const sourceText of sourceTexts.filter((text) => text.includes(`${variable}.`))) {
    traverse(parseSync(sourceText, { configFile: false }), {
      CallExpression({ node }) {
        if (node.callee.object?.name === variable) {
          argumentCounts[node.callee.property.name] = node.arguments.length;
        }
      },
    });
  }
  return argumentCounts;
}

function compareModule(moduleName, sources) {
  const source = sources.find(({ filePath }) => filePath.includes(`/${moduleName}Module.`));
  if (!source || !readText(source.filePath).includes(`Name("${moduleName}")`)) {
    return [`Module ${moduleName} is not registered on both platforms`];
  }
  const calls = readCalls(MODULES[moduleName]);
  return Object.keys({ ...calls, ...source.functions })
    .filter((functionName) => calls[functionName] !== source.functions[functionName])
    .map(
      (functionName) =>
        `${functionName} has parameter count ${source.functions[functionName] ?? 'none'} in ` +
        `${source.filePath} and ${calls[functionName] ?? 'none'} in src/adapters`,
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
    ...Object.keys(MODULES).flatMap((moduleName) => compareModule(moduleName, sources)),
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
