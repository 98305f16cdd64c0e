/** Adds to app.json what lets the installed app open the circuit links of `EXPO_PUBLIC_SITE_URL`. */
module.exports = ({ config }) => {
  const siteUrl = process.env.EXPO_PUBLIC_SITE_URL;
  if (!siteUrl) return config;
  const { hostname } = new URL(siteUrl);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, path: '/shared' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
