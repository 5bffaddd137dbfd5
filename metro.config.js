const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' &&
  name.endsWith('/measureLayout') &&
  context.originModulePath.includes('flash-list')
    ? { type: 'sourceFile', filePath: require.resolve('./src/ui/list-measure.web.ts') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
