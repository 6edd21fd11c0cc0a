const { defineConfig } = require("@playwright/test");
const which = require("which");

const PORT = 8093;

module.exports = defineConfig({
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 60_000,
    use: {
        baseURL: `http://localhost:${PORT}`,
        viewport: { width: 390, height: 844 },
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium")
        }
    },
    webServer: { command: `npx expo serve dev/dist --port ${PORT}`, port: PORT },
    projects: [
        { name: "browser", testDir: "test/browser" },
        { name: "bench", testDir: "test/bench", testMatch: "*.bench.js" },
        { name: "screenshots", testDir: "test/screenshots", testMatch: "*.js" }
    ]
});
