// app.json is the release configuration. This file holds only what JSON can't say.
const { withEntitlementsPlist } = require('expo/config-plugins');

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
  withoutPush(process.env.APP_VARIANT === 'development' ? withInternet(config) : config);
