const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const domain = path.resolve(__dirname, '../domain');
const packages = fs.realpathSync(path.resolve(__dirname, '../node_modules'));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is compiled in, so a new one must not meet the old cache.
  cacheVersion: process.env.REMOTE_REHAB_SERVER ?? '',
  watchFolders: [domain, packages],
  resolver: {
    nodeModulesPaths: [packages],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.replace(/^#domain/, domain),
        platform,
      ),
  },
});
