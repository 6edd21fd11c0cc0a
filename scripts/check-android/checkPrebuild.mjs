import configPlugins from "expo/config-plugins";
import { cpSync, existsSync, symlinkSync } from "node:fs";
import path from "node:path";

import { runPackageBinary } from "./commands.mjs";
import { compareNames, requireNames } from "./names.mjs";
import {
    KOTLIN_PACKAGE,
    PROJECT_ROOT,
    readKotlin,
    readText,
    withTemporaryDirectory
} from "./project.mjs";

const PREBUILD_INPUTS = [
    "app.json",
    "package.json",
    "index.js",
    "assets",
    "modules",
    "plugins"
];

const EXPECTED_PERMISSIONS = [
    "ACCESS_COARSE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_SPECIAL_USE",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "SYSTEM_ALERT_WINDOW",
    "WAKE_LOCK",
    "WRITE_SETTINGS"
].map((name) => `android.permission.${name}`);

const EXPECTED_APPLICATION_ATTRIBUTES = {
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/duskpane_data_extraction_rules",
    "android:supportsRtl": "false"
};

// A sample of what Firebase, ShortcutBadger and the install referrer add. They come from
// Maven, so their manifests are not in node_modules.
const MAVEN_PERMISSIONS = [
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.READ_APP_BADGE",
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE"
];

function generateProject(directory) {
    for (const input of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), {
            recursive: true
        });
    }
    symlinkSync(
        path.join(PROJECT_ROOT, "node_modules"),
        path.join(directory, "node_modules")
    );
    runPackageBinary(
        "expo",
        ["prebuild", "--platform", "android", "--no-install"],
        directory
    );
}

function runAutolinking(command, directory) {
    const args = [command, "--platform", "android", "--json"];
    return JSON.parse(runPackageBinary("expo-modules-autolinking", args, directory));
}

const readManifest = async (filePath) =>
    (await configPlugins.XML.parseXMLAsync(readText(filePath))).manifest;

/** Applies the manifest merger's rule: every request, less those marked for removal. */
async function findReleasePermissions(gradleDirectories) {
    const manifestPaths = gradleDirectories
        .flatMap((directory) =>
            ["main", "release"].map((sourceSet) =>
                path.join(directory, "src", sourceSet, "AndroidManifest.xml")
            )
        )
        .filter((filePath) => existsSync(filePath));
    const manifests = await Promise.all(manifestPaths.map(readManifest));
    const elements = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
    const getName = (element) => element.$["android:name"];
    const removedNames = elements
        .filter((element) => element.$["tools:node"] === "remove")
        .map(getName);
    return [...elements.map(getName), ...MAVEN_PERMISSIONS].filter(
        (name) => !removedNames.includes(name)
    );
}

async function checkApplicationAttributes(appDirectory) {
    const manifest = await readManifest(
        path.join(appDirectory, "src/main/AndroidManifest.xml")
    );
    const attributes = manifest.application[0].$;
    return Object.entries(EXPECTED_APPLICATION_ATTRIBUTES)
        .filter(([name, value]) => attributes[name] !== value)
        .map(([name, value]) => `<application> needs ${name}="${value}"`);
}

function checkModuleLinked(expoProjects) {
    const [className] = requireNames(
        readKotlin("ScreenFilterModule.kt"),
        /^class (\w+) : Module/gm
    );
    const linkedClasses = expoProjects
        .flatMap((project) => project.modules)
        .map((module) => module.classifier);
    return compareNames(
        "Linked local modules",
        linkedClasses.filter((name) => name.startsWith(KOTLIN_PACKAGE)),
        [`${KOTLIN_PACKAGE}.${className}`]
    );
}

/** Generates the Android project in a copy, so the checkout's own /android is untouched. */
export function checkPrebuild() {
    return withTemporaryDirectory(async (directory) => {
        generateProject(directory);
        const appDirectory = path.join(directory, "android/app");
        const { modules } = runAutolinking("resolve", directory);
        const { dependencies } = runAutolinking("react-native-config", directory);
        const expoProjects = modules.flatMap((module) => module.projects ?? []);
        const reactNativeProjects = Object.values(dependencies).map(
            ({ platforms }) => platforms.android
        );
        const permissions = await findReleasePermissions([
            appDirectory,
            ...[...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir)
        ]);
        return [
            ...checkModuleLinked(expoProjects),
            ...compareNames("Release permissions", permissions, EXPECTED_PERMISSIONS),
            ...(await checkApplicationAttributes(appDirectory))
        ];
    });
}
