const { XML, withDangerousMod } = require("expo/config-plugins");
const path = require("node:path");

/** Writes `xml`, an xml2js object, to `relativePath` in the generated Android project. */
module.exports = function withXmlFile(config, { relativePath, xml }) {
    return withDangerousMod(config, [
        "android",
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            await XML.writeXMLAsync({
                path: path.join(platformProjectRoot, relativePath),
                xml
            });
            return modConfig;
        }
    ]);
};
