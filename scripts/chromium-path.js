const which = require("which");

/**
 * The executable in `CHROMIUM_PATH`, or `chromium` on `PATH`.
 * @returns {string}
 */
function getChromiumPath() {
  return which.sync(process.env.CHROMIUM_PATH ?? "chromium");
}

module.exports = { getChromiumPath };
