import { checkBridge } from "./checkBridge.mjs";
import { checkBundle } from "./checkBundle.mjs";
import { checkContract } from "./checkContract.mjs";
import { checkKotlinNames } from "./checkKotlinNames.mjs";
import { checkKotlinStyle } from "./checkKotlinStyle.mjs";
import { checkPrebuild } from "./checkPrebuild.mjs";
import { checkResources } from "./checkResources.mjs";

// Each check returns its error messages, or throws if it cannot finish.
const CHECKS = {
    "Kotlin style": checkKotlinStyle,
    "Kotlin names": checkKotlinNames,
    Bridge: checkBridge,
    Contract: checkContract,
    Resources: checkResources,
    Prebuild: checkPrebuild,
    Bundle: checkBundle
};

async function collectErrors(runCheck) {
    try {
        return await runCheck();
    } catch (error) {
        return [error.message];
    }
}

for (const [name, runCheck] of Object.entries(CHECKS)) {
    const errors = await collectErrors(runCheck);
    console.log(`${errors.length === 0 ? "PASS" : "FAIL"}  ${name}`);
    for (const error of errors) console.log(error.replace(/^/gm, "      "));
    if (errors.length > 0) process.exitCode = 1;
}
