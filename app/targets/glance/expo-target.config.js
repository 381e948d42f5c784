const { EXTENSION_SUFFIX } = require('../../src/platform/phone/native-names.ts');
const { DARK, LIGHT } = require('../../src/ui/palette.ts');

const ROLES = ['surface', 'text', 'muted', 'green', 'warning'];

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'widget',
  name: 'glance',
  displayName: app.name,
  bundleIdentifier: EXTENSION_SUFFIX,
  // Controls need iOS 18, and asking for the version inside a widget bundle has crashed older ones.
  deploymentTarget: '18.0',
  entitlements: { ...app.ios.entitlements },
  // Xcode makes a symbol of each name, and `green` alone would clash with SwiftUI's own.
  colors: Object.fromEntries(
    ROLES.map((role) => [`${role}Role`, { light: LIGHT[role], dark: DARK[role] }]),
  ),
});
