import { exportAndroidBundle } from "./exportBundle.mjs";
import { readJson, withTemporaryDirectory } from "./project.mjs";

// Finding these also proves that the source map's paths start at the project root.
const REQUIRED_PREFIXES = ["/index.js", "/src/device/android/", "/src/App.js", "/app/"];
const FORBIDDEN_PREFIXES = ["/dev/", "/test/"];

/** The Android bundle must compile, and hold the app but none of its fakes. */
export function checkBundle() {
    return withTemporaryDirectory((outputDirectory) => {
        const { sourceMapPath } = exportAndroidBundle(outputDirectory);
        const { sources } = readJson(sourceMapPath);
        const findSources = (prefix) =>
            sources.filter((source) => source.startsWith(prefix));
        return [
            ...REQUIRED_PREFIXES.filter((prefix) => findSources(prefix).length === 0).map(
                (prefix) => `Bundle sources: missing ${prefix}`
            ),
            ...FORBIDDEN_PREFIXES.flatMap(findSources).map(
                (source) => `Bundle sources: unexpected ${source}`
            )
        ];
    });
}
