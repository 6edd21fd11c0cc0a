import { compareNames, requireNames } from "./names.mjs";
import { KOTLIN_ROOT, listFiles, readJson, readKotlin, readText } from "./project.mjs";

const readInterfaces = () => readText("src/device/interfaces.js");

/** Returns a JSDoc typedef's property names, including those of inline object types. */
function findTypedefKeys(typeName) {
    const typedefPattern = new RegExp(
        `@typedef \\{object\\} ${typeName}\\b([^]*?)\\*/`,
        "g"
    );
    const [body] = requireNames(readInterfaces(), typedefPattern);
    return requireNames(body, /(?:\} \[?|& \{)(\w+)/g);
}

function checkTask() {
    const source = readKotlin("WakeTaskRunner.kt");
    return [
        ...compareNames(
            "Kotlin task name",
            requireNames(source, /TASK_NAME = "(\w+)"/g),
            requireNames(readText("index.js"), /registerHeadlessTask\(\s*"(\w+)"/g)
        ),
        ...compareNames(
            "Kotlin task data keys",
            requireNames(source, /data\.put\w+\("(\w+)"/g),
            findTypedefKeys("WakeEvent")
        )
    ];
}

function checkWakeReasons() {
    const [body] = requireNames(
        readInterfaces(),
        /WakeReason = Object\.freeze\(([^)]*)/g
    );
    const reasons = [...body.matchAll(/(?<name>\w+): "(?<value>\w+)"/g)]
        .map((match) => match.groups)
        .filter(({ name }) => name !== "FOREGROUND");
    const kotlinSource = listFiles(KOTLIN_ROOT).map(readText).join("\n");
    return [
        ...compareNames(
            "Wake reasons that Kotlin declares",
            requireNames(readKotlin("WakeEvent.kt"), /(\w+\("\w+"\))/g),
            reasons.map(({ name, value }) => `${name}("${value}")`)
        ),
        ...compareNames(
            "Wake reasons that Kotlin reports",
            requireNames(kotlinSource, /WakeReason\.([A-Z_]+)/g),
            reasons.map(({ name }) => name)
        )
    ];
}

function checkContentKeys() {
    return compareNames(
        "JSON keys that Kotlin reads",
        requireNames(readKotlin("ControlContent.kt"), /"(\w+)"\)/g),
        ["ControlButton", "NotificationContent", "WidgetContent"].flatMap(findTypedefKeys)
    );
}

function checkUrlScheme() {
    return compareNames(
        "Kotlin URL scheme",
        requireNames(readKotlin("PendingIntents.kt"), /URL_SCHEME = "(\w+)"/g),
        [readJson("app.json").expo.scheme]
    );
}

/** Kotlin must use the same strings as JavaScript for events and content. */
export const checkContract = () => [
    ...checkTask(),
    ...checkWakeReasons(),
    ...checkContentKeys(),
    ...checkUrlScheme()
];
