const withXmlFile = require("./withXmlFile");

const NETWORK_PERMISSIONS = [
    "android.permission.INTERNET",
    "android.permission.ACCESS_NETWORK_STATE"
];

/** Removes network access from the release only: a development build connects to Metro. */
module.exports = function withOfflineRelease(config) {
    return withXmlFile(config, {
        relativePath: "app/src/release/AndroidManifest.xml",
        xml: {
            manifest: {
                $: {
                    "xmlns:android": "http://schemas.android.com/apk/res/android",
                    "xmlns:tools": "http://schemas.android.com/tools"
                },
                "uses-permission": NETWORK_PERMISSIONS.map((name) => ({
                    $: { "android:name": name, "tools:node": "remove" }
                }))
            }
        }
    });
};
