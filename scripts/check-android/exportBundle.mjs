import path from "node:path";

import { runPackageBinary } from "./commands.mjs";
import { PROJECT_ROOT, readJson } from "./project.mjs";

/**
 * Exports the release bundle, its source map and its assets, replacing the contents of
 * `outputDirectory`. The bundle is Hermes bytecode unless `bytecode` is false.
 *
 * @returns {{bundlePath: string, sourceMapPath: string, assetPaths: string[]}}
 */
export function exportAndroidBundle(outputDirectory, { bytecode = true } = {}) {
    const args = [
        "export",
        "--platform",
        "android",
        "--source-maps",
        "--output-dir",
        outputDirectory
    ];
    runPackageBinary("expo", bytecode ? args : [...args, "--no-bytecode"]);
    const { bundle, assets } = readJson(path.join(outputDirectory, "metadata.json"))
        .fileMetadata.android;
    const resolveOutput = (filePath) =>
        path.resolve(PROJECT_ROOT, outputDirectory, filePath);
    return {
        bundlePath: resolveOutput(bundle),
        sourceMapPath: resolveOutput(`${bundle}.map`),
        assetPaths: [...new Set(assets.map((asset) => resolveOutput(asset.path)))]
    };
}
