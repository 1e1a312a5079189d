const { expo } = require("../app.json");

// Config plugins and native icons apply to native builds only, which use the root config.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    platforms: ["ios", "android", "web"],
    ios: { supportsTablet: expo.ios.supportsTablet },
    web: { bundler: "metro", output: "single" }
};
