const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

/** Gives text cursors and selection handles `primaryColor` instead of AppCompat's teal. */
module.exports = function withAccentColor(config) {
    return withAndroidStyles(config, (modConfig) => {
        modConfig.modResults = AndroidConfig.Styles.assignStylesValue(
            modConfig.modResults,
            {
                add: true,
                parent: AndroidConfig.Styles.getAppThemeGroup(),
                name: "colorAccent",
                value: "@color/colorPrimary"
            }
        );
        return modConfig;
    });
};
