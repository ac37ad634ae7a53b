const path = require('node:path');

module.exports = {
  name: 'Bounatsa',
  slug: 'bounatsa-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: path.join(__dirname, '../assets/icons/favicon.png') },
};
