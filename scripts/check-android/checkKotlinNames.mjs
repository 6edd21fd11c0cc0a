import path from "node:path";

import { spawnCommand } from "./commands.mjs";
import { EXTERNAL_MEMBER_NAMES } from "./externalMembers.mjs";
import { findNames } from "./names.mjs";
import { KOTLIN_ROOT, readText, withTemporaryDirectory } from "./project.mjs";

const DIAGNOSTIC_PATTERN =
    /^(?<file>.+\.kt):(?<line>\d+):(?<column>\d+): (?:error|warning): \[(?<kind>\w+)\] (?<message>.*)$/gm;

// What else the missing classpath causes: each kind, and the source text it points at.
// Unresolved, Expo's Module and Function fall back to java.lang.Module and kotlin.Function.
const CLASSPATH_DIAGNOSTICS = {
    CANNOT_INFER_PARAMETER_TYPE: /^(java\b|apply\(\))/,
    FINAL_SUPERTYPE: /^Module\(\)/,
    INAPPLICABLE_CANDIDATE: /^requireSystemService<\w+Manager>\((view\.)?context\)/,
    INTERFACE_AS_FUNCTION: /^Function\(/,
    NONE_APPLICABLE: /^Module\(\)/,
    NOTHING_TO_OVERRIDE: /^override fun definition\(\)/,
    NO_VALUE_FOR_PARAMETER: /^Module\(\)/,
    TYPE_MISMATCH: /^Exceptions\./,
    UNRESOLVED_IMPORT: /^(android|androidx|expo|facebook|json)\./,
    UNRESOLVED_REFERENCE_WRONG_RECEIVER: /^java\b/
};

function isCausedByClasspath({ file, line, column, kind, message }) {
    const source = readText(file);
    if (kind === "UNRESOLVED_REFERENCE") {
        const [name] = findNames(message, /'(\w+)'/g);
        const importedNames = findNames(source, /^import .*\.(\w+)$/gm);
        // checkResources covers the members of the generated class R.
        return ["R", ...importedNames, ...EXTERNAL_MEMBER_NAMES].includes(name);
    }
    const sourceText = source.split("\n")[line - 1].slice(column - 1);
    return CLASSPATH_DIAGNOSTICS[kind]?.test(sourceText) ?? false;
}

/** Compiles with no Android classpath, and reports what its absence does not explain. */
export async function checkKotlinNames() {
    const { stderr } = await withTemporaryDirectory((outputDirectory) =>
        spawnCommand("kotlinc", [
            "-Xrender-internal-diagnostic-names",
            KOTLIN_ROOT,
            "-d",
            outputDirectory
        ])
    );
    const diagnostics = [...stderr.matchAll(DIAGNOSTIC_PATTERN)].map(
        (match) => match.groups
    );
    if (!diagnostics.some(({ kind }) => kind === "UNRESOLVED_REFERENCE")) {
        throw new Error(`kotlinc stopped before name resolution\n${stderr}`);
    }
    return diagnostics
        .filter((diagnostic) => !isCausedByClasspath(diagnostic))
        .map(
            ({ file, line, kind, message }) =>
                `${path.basename(file)}:${line}: [${kind}] ${message}`
        );
}
