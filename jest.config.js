const ESM_PACKAGES = [
    "(@|jest-)?react-native",
    "@?expo",
    "standard-navigation",
    "@reduxjs",
    "react-redux",
    "immer",
    "color",
    "chroma-js",
    "suncalc"
];

const sharedOptions = {
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join("|")})`]
};

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            ...sharedOptions,
            displayName: "logic",
            testMatch: ["<rootDir>/test/logic/**/*.test.js"]
        },
        {
            ...sharedOptions,
            displayName: "native",
            preset: "jest-expo/android",
            resolver: "react-native-reanimated/jest/resolver",
            testMatch: ["<rootDir>/test/native/**/*.test.js"]
        }
    ]
};
