// `npm run wear` starts Metro in this directory. It serves the sources at the repository root.
module.exports = require('../metro.config');
