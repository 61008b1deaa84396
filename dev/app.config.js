const { version } = require('../package.json');

module.exports = {
  name: 'Kerfbook',
  slug: 'kerfbook-dev',
  version,
  scheme: 'kerfbook',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
