import { spawnSync } from "node:child_process";
import path from "node:path";

import { PROJECT_ROOT } from "./project.mjs";

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns `{status, stdout, stderr}` whatever the exit status. */
export function spawnCommand(command, args, cwd = PROJECT_ROOT) {
    const result = spawnSync(command, args, {
        cwd,
        encoding: "utf8",
        maxBuffer: MAX_OUTPUT_BYTES,
        env: {
            ...process.env,
            CI: "1",
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            EXPO_NO_TYPESCRIPT_SETUP: "1"
        }
    });
    if (result.error?.code === "ENOENT") throw new Error(`Command not found: ${command}`);
    if (result.error) throw result.error;
    return result;
}

/** Returns stdout, or throws with all output if the exit status is not 0. */
export function runCommand(command, args, cwd) {
    const { status, stdout, stderr } = spawnCommand(command, args, cwd);
    if (status !== 0) {
        throw new Error(
            `${path.basename(command)} exited with status ${status}\n${stdout}${stderr}`.trim()
        );
    }
    return stdout;
}

export const runPackageBinary = (name, args, cwd) =>
    runCommand(path.join(PROJECT_ROOT, "node_modules/.bin", name), args, cwd);
