// app.json is the release configuration. This file holds only what JSON can't say.
const { withEntitlementsPlist } = require('expo/config-plugins');
require('tsx/cjs');
const { LANGUAGE_IDS, languageIn } = require('./scripts/words/folders.ts');

/** iOS shows why the camera is wanted in the phone's language. Android words that itself. */
function withPermissionTexts({ ios, ...config }) {
  const textsIn = (id) => ({ NSCameraUsageDescription: languageIn(id).messages['system.cameraPermission'] });
  const locales = LANGUAGE_IDS.map((id) => [
    languageIn(id).messages['system.languageTag'],
    { ios: textsIn(id) },
  ]);
  return {
    ...config,
    ios: { ...ios, infoPlist: { ...ios.infoPlist, ...textsIn('en') } },
    locales: Object.fromEntries(locales),
  };
}

/** expo-notifications always asks for push, and our one notification is local. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });

/** A development build loads its JavaScript over the network. */
function withInternet({ android, ...config }) {
  const blockedPermissions = android.blockedPermissions.filter(
    (name) => name !== 'android.permission.INTERNET',
  );
  return { ...config, android: { ...android, blockedPermissions } };
}

module.exports = ({ config }) =>
  withoutPush(withPermissionTexts(process.env.APP_VARIANT === 'development' ? withInternet(config) : config));
