const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const UI_DIRECTORIES = ["./app", "./src/components", "./src/hooks", "./src/theme"];
const TIME_MESSAGE = "Use the TimeSource: timers freeze and Hermes caches the zone.";

module.exports = defineConfig([
    globalIgnores(["android", "**/dist", "**/.expo", "test-results"]),
    expoConfig,
    {
        settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
        rules: {
            "import/no-restricted-paths": [
                "error",
                {
                    zones: [
                        {
                            target: ["./index.js", "./app", "./src", "./plugins"],
                            from: ["./dev", "./test"]
                        },
                        {
                            target: [
                                ...UI_DIRECTORIES,
                                "./src/App.js",
                                "./src/state",
                                "./src/filter",
                                "./src/utils",
                                "./dev"
                            ],
                            from: "./src/device/android"
                        },
                        {
                            target: [
                                "./src/state",
                                "./src/filter",
                                "./src/utils",
                                "./src/device"
                            ],
                            from: UI_DIRECTORIES
                        },
                        {
                            target: [...UI_DIRECTORIES, "./src/state"],
                            from: "./src/filter"
                        },
                        {
                            target: ["./src/utils", "./src/device"],
                            from: ["./src/state", "./src/filter"]
                        }
                    ]
                }
            ]
        }
    },
    {
        files: ["app/**", "src/**"],
        ignores: ["src/device/android/**"],
        rules: {
            "no-restricted-syntax": [
                "error",
                ...[
                    "MemberExpression[object.name='Date'][property.name='now']",
                    "NewExpression[callee.name='Date'][arguments.length=0]",
                    "CallExpression[callee.name='moment']",
                    "MemberExpression[property.name='fromNow']"
                ].map((selector) => ({ selector, message: TIME_MESSAGE }))
            ]
        }
    },
    {
        files: ["src/state/**", "src/filter/**", "src/utils/**"],
        rules: {
            "no-restricted-globals": [
                "error",
                ...["setTimeout", "setInterval", "requestAnimationFrame"].map((name) => ({
                    name,
                    message: TIME_MESSAGE
                }))
            ]
        }
    },
    {
        files: ["**/*.config.js", "plugins/**", "scripts/**", "test/**"],
        languageOptions: { globals: globals.node }
    },
    {
        files: ["test/logic/**", "test/native/**", "test/bench/**"],
        languageOptions: { globals: globals.jest }
    }
]);
