const fs = require('node:fs/promises');
const path = require('node:path');
const { build } = require('esbuild');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
// Within the repository, so that the bundle finds the packages in node_modules.
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.output');

/** Without this, `__dirname` would be the bundle's directory in every module. */
const directoryNamePlugin = {
  name: 'directory-name',
  setup({ onLoad }) {
    onLoad({ filter: /\.js$/ }, async (module) => {
      const source = await fs.readFile(module.path, 'utf8');
      const directoryLiteral = JSON.stringify(path.dirname(module.path));
      return { contents: source.replaceAll('__dirname', directoryLiteral) };
    });
  },
};

/**
 * Resolves with the exports of the module at `entryPath`. esbuild compiles the services in a
 * fraction of a second, where Babel takes more than ten.
 */
async function requireBundle(entryPath) {
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const bundleDirectory = await fs.mkdtemp(path.join(OUTPUT_DIRECTORY, 'bundle-'));
  const bundlePath = path.join(bundleDirectory, 'index.js');
  try {
    await build({
      entryPoints: [entryPath],
      outfile: bundlePath,
      bundle: true,
      platform: 'node',
      packages: 'external',
      alias: { '@': path.join(REPOSITORY_ROOT, 'src'), '@dev': path.join(REPOSITORY_ROOT, 'dev') },
      plugins: [directoryNamePlugin],
      sourcemap: 'inline',
      sourcesContent: false,
    });
    process.setSourceMapsEnabled(true);
    return require(bundlePath);
  } finally {
    await fs.rm(bundleDirectory, { recursive: true });
  }
}

module.exports = { requireBundle };
