// The plugin of react-native-worklets 0.10 mutates its options, which are in the cache key of
// @babel/register. The command-line tools run no worklet.
const COMMAND_LINE_OPTIONS = { worklets: false, reanimated: false };

module.exports = (api) => {
  const isCommandLine = api.caller((caller) => caller?.name === '@babel/register');
  return {
    presets: [['babel-preset-expo', isCommandLine ? COMMAND_LINE_OPTIONS : {}]],
    plugins: [['module-resolver', { cwd: __dirname, alias: { '@': './src', '@dev': './dev' } }]],
  };
};
