const { version } = require('../package.json');

module.exports = {
  name: 'Cartside',
  slug: 'cartside-preview',
  version,
  platforms: ['web'],
  experiments: { reactCompiler: true },
};
