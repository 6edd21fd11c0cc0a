const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const withXmlFile = require("./withXmlFile");

const RESOURCE_NAME = "duskpane_data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** On Android 12+, `allowBackup: false` does not stop a device-to-device transfer. */
module.exports = function withoutDeviceTransfer(config) {
    const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
    const configWithRules = withXmlFile(config, {
        relativePath: `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        xml: {
            "data-extraction-rules": {
                "cloud-backup": { exclude },
                "device-transfer": { exclude }
            }
        }
    });
    return withAndroidManifest(configWithRules, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            modConfig.modResults
        );
        application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
        return modConfig;
    });
};
