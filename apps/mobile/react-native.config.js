module.exports = {
  dependencies: {
    // On iOS this links Google's SDK, whose privacy manifest declares analytics. See google.ios.ts.
    'react-native-nitro-google-signin': { platforms: { ios: null } },
  },
};
