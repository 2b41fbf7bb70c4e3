const { dependencies } = require('./package.json');

/** Inlines contracts/ and every library that package.json does not list. */
module.exports = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies),
  logLevel: 'warning',
};
