const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Memoizes components and hooks, so that a tap renders only what it changed. It must run first.
    ['babel-plugin-react-compiler', {sources: [path.join(__dirname, 'src')]}],
    // zod uses `export * as`, which must be transformed before the worklets plugin runs.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
