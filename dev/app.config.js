const path = require('node:path');

const { expo } = require('../app.json');

// Native settings come from the development build, which is made from the root project.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  extra: { apiPort: process.env.API_PORT ?? '8000' },
  web: { output: 'single', favicon: path.join('..', expo.icon) },
};
