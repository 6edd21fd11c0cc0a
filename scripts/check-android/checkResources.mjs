import configPlugins from "expo/config-plugins";
import path from "node:path";

import { compareNames, findNames, requireNames } from "./names.mjs";
import {
    KOTLIN_PACKAGE,
    KOTLIN_ROOT,
    MODULE_ROOT,
    MODULE_SOURCE_ROOT,
    listFiles,
    readText
} from "./project.mjs";

const MANIFEST_PATH = `${MODULE_SOURCE_ROOT}/AndroidManifest.xml`;
const RESOURCE_ROOT = `${MODULE_SOURCE_ROOT}/res`;

/** Returns "type/name" for each resource that the file defines. */
function findDefinedResources(filePath) {
    const [type] = path.basename(path.dirname(filePath)).split("-");
    const source = filePath.endsWith(".xml") ? readText(filePath) : "";
    if (type === "values") {
        return [...source.matchAll(/<(?!item)(\w+) name="([\w.]+)"/g)].map(
            ([, valueType, name]) => `${valueType}/${name}`
        );
    }
    return [
        `${type}/${path.parse(filePath).name}`,
        ...findNames(source, /@\+(id\/\w+)/g)
    ];
}

async function checkXmlSyntax(filePath) {
    try {
        await configPlugins.XML.parseXMLAsync(readText(filePath));
        return [];
    } catch (error) {
        return [`${filePath}: ${error.message}`];
    }
}

/** Every component and resource that is referenced must exist, and the reverse. */
export async function checkResources() {
    const kotlinSource = listFiles(KOTLIN_ROOT).map(readText).join("\n");
    const xmlPaths = listFiles(MODULE_SOURCE_ROOT).filter((file) =>
        file.endsWith(".xml")
    );
    const referencedResources = [
        ...requireNames(kotlinSource, /\bR\.(\w+\.\w+)/g).map((name) =>
            name.replace(".", "/")
        ),
        ...requireNames(xmlPaths.map(readText).join("\n"), /@(\w+\/[\w.]+)/g)
    ];
    return [
        ...(await Promise.all(xmlPaths.map(checkXmlSyntax))).flat(),
        ...compareNames(
            "Classes for the manifest's components",
            requireNames(
                kotlinSource,
                /^class (\w+) : \w*(?:Service|Receiver|Provider)\(/gm
            ),
            requireNames(readText(MANIFEST_PATH), /android:name="\.(\w+)"/g)
        ),
        ...compareNames(
            "Resources",
            listFiles(RESOURCE_ROOT).flatMap(findDefinedResources),
            referencedResources
        ),
        // The namespace is the package of R and of the manifest's relative class names.
        ...compareNames(
            "Gradle namespace",
            requireNames(
                readText(`${MODULE_ROOT}/android/build.gradle`),
                /namespace = '(.+)'/g
            ),
            [KOTLIN_PACKAGE]
        )
    ];
}
