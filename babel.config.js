const path = require('node:path');

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'module-resolver',
      { alias: { '@': path.join(__dirname, 'src'), '@dev': path.join(__dirname, 'dev') } },
    ],
  ],
};
