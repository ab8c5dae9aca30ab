const { name, slug, scheme, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name: `${name} (development)`,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
};
