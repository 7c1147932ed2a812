// fiber loads three with require(), which resolves to a different build than `import` does. Loading
// it the same way keeps a second copy out of the bundle, and so does avoiding three's add-ons.
module.exports = require('three');
