import { setFlagsFromString } from 'node:v8';
import { Language, Parser } from 'web-tree-sitter';

const GRAMMARS = {
  '.kt': { name: 'kotlin', parameterType: 'variable_declaration' },
  '.swift': { name: 'swift', parameterType: 'lambda_parameter' },
};

export const NATIVE_EXTENSIONS = Object.keys(GRAMMARS);

function findErrorLine(node) {
  const child = node.children.find((candidate) => candidate.hasError || candidate.isMissing);
  return child ? findErrorLine(child) : node.startPosition.row + 1;
}

/** Maps the name of each `AsyncFunction("name") { parameters }` to its parameter count. */
function readFunctions(rootNode, parameterType) {
  const parameterCounts = {};
  for (const call of rootNode.descendantsOfType('call_expression')) {
    const name = /^AsyncFunction(?:<\w+>)?\("(\w+)"\)/.exec(call.text)?.[1];
    const [lambda] = name ? call.descendantsOfType('lambda_literal') : [];
    if (lambda) {
      const header = lambda.namedChildren.find((child) => /^lambda_/.test(child.type));
      parameterCounts[name] = header?.descendantsOfType(parameterType).length ?? 0;
    }
  }
  return parameterCounts;
}

/** Returns a function from source text to `{ errorLine, functions }`, for files of `extension`. */
export async function createSourceReader(extension) {
  // Optimizing the Swift grammar's WebAssembly takes far longer than parsing with it.
  setFlagsFromString('--liftoff-only');
  await Parser.init();
  const { name, parameterType } = GRAMMARS[extension];
  const parser = new Parser();
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
  parser.setLanguage(await Language.load(grammarPath));

  return (sourceText) => {
    const { rootNode } = parser.parse(sourceText);
    return {
      errorLine: rootNode.hasError ? findErrorLine(rootNode) : null,
      functions: readFunctions(rootNode, parameterType),
    };
  };
}
