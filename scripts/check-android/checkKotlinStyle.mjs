import { runCommand } from "./commands.mjs";
import { KOTLIN_ROOT, listFiles } from "./project.mjs";

/** Throws with ktlint's report if it finds a syntax or style error. */
export function checkKotlinStyle() {
    runCommand("ktlint", ["--relative", ...listFiles(KOTLIN_ROOT)]);
    return [];
}
