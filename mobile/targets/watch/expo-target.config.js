const { writeFileSync } = require('node:fs');
const { join } = require('node:path');

// The plugin has no setting that reaches the watch's code, but Xcode bundles every file in this folder.
writeFileSync(join(__dirname, 'server.txt'), process.env.EXPO_PUBLIC_SERVER_URL ?? '');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'PadelWatch',
  displayName: 'Padel',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['HealthKit'],
  entitlements: { 'com.apple.developer.healthkit': true },
  colors: { padelCourt: '#0C6A57', padelBall: '#C6F24A', padelInk: '#15211C', padelGold: '#C29A3A' },
};
