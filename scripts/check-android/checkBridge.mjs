import { parseSync, traverse } from "@babel/core";

import { compareNames, findNames, requireNames } from "./names.mjs";
import { listFiles, readKotlin, readText } from "./project.mjs";

const ADAPTER_ROOT = "src/device/android";
const KOTLIN_FUNCTION_PATTERN =
    /Function(?:<\w+>)?\("(?<name>\w+)"\) \{(?:(?<parameters>[^{}]*?)->)?/g;

const formatSignature = (name, argumentCount) =>
    `${name} with ${argumentCount} argument(s)`;

function findKotlinSignatures(source) {
    return [...source.matchAll(KOTLIN_FUNCTION_PATTERN)].map(({ groups }) => {
        const types = findNames(groups.parameters ?? "", /: (\w+)/g);
        // Expo supplies the Promise parameter itself.
        return formatSignature(
            groups.name,
            types.filter((type) => type !== "Promise").length
        );
    });
}

function findCallSignatures(source) {
    const signatures = [];
    traverse(parseSync(source, { configFile: false }), {
        CallExpression({ node }) {
            if (node.callee.object?.name !== "nativeModule") return;
            signatures.push(
                formatSignature(node.callee.property.name, node.arguments.length)
            );
        }
    });
    return signatures;
}

/** Kotlin must define exactly the module and the functions that the adapters call. */
export function checkBridge() {
    const kotlinSource = readKotlin("ScreenFilterModule.kt");
    const adapterSources = listFiles(ADAPTER_ROOT).map(readText);
    return [
        ...compareNames(
            "Kotlin module name",
            requireNames(kotlinSource, /\bName\("(\w+)"\)/g),
            requireNames(adapterSources.join("\n"), /requireNativeModule\("(\w+)"\)/g)
        ),
        ...compareNames(
            "Kotlin functions",
            findKotlinSignatures(kotlinSource),
            adapterSources.flatMap(findCallSignatures)
        )
    ];
}
