module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The preset covers neither: hpke uses static blocks, and zod uses `export * as`.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
