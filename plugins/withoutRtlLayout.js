const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** The text is English, and the sliders and the day band compute positions from the left. */
module.exports = function withoutRtlLayout(config) {
    return withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            modConfig.modResults
        );
        application.$["android:supportsRtl"] = "false";
        return modConfig;
    });
};
