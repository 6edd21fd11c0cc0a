import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(import.meta.dirname, "../..");
export const MODULE_ROOT = "modules/screen-filter";
export const MODULE_SOURCE_ROOT = `${MODULE_ROOT}/android/src/main`;
export const KOTLIN_PACKAGE = "app.duskpane.screenfilter";
export const KOTLIN_ROOT = `${MODULE_SOURCE_ROOT}/java/${KOTLIN_PACKAGE.replaceAll(".", "/")}`;

// A relative path below is relative to PROJECT_ROOT.

export const readText = (filePath) =>
    readFileSync(path.resolve(PROJECT_ROOT, filePath), "utf8");

export const readJson = (filePath) => JSON.parse(readText(filePath));

export const readKotlin = (fileName) => readText(path.join(KOTLIN_ROOT, fileName));

/** Lists recursively. Each result starts with `directory`. */
export function listFiles(directory) {
    return readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true })
        .map((entry) => path.join(directory, entry))
        .filter((filePath) => statSync(path.resolve(PROJECT_ROOT, filePath)).isFile());
}

export async function withTemporaryDirectory(callback) {
    const directory = mkdtempSync(path.join(tmpdir(), "duskpane-"));
    try {
        return await callback(directory);
    } finally {
        rmSync(directory, { recursive: true, force: true });
    }
}
