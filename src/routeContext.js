// require.context exists only in Metro, so it is kept out of App.js.
export const routeContext = require.context("../app");
