// Not a mock: Jest misreads chrono-node's export map, so this points it at the real locale, as Node and Metro find it.
module.exports = require('../../../../../node_modules/chrono-node/dist/cjs/locales/en');
