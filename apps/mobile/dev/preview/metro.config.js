const { readFileSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const apiUrl = process.env.PUBLIC_URL || `http://localhost:${process.env.PORT || 8080}`;

function addIndexPage(metroMiddleware) {
  return (request, response, next) => {
    if (request.url.split('?')[0] !== '/') return metroMiddleware(request, response, next);
    const page = readFileSync(path.join(__dirname, 'index.html'), 'utf8');
    response.setHeader('Content-Type', 'text/html');
    response.end(page.replace('%API_URL%', apiUrl));
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  // A browser needs neither React Native's polyfills nor its start-up module.
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { port: Number(process.env.PREVIEW_PORT || 8082), enhanceMiddleware: addIndexPage },
});
