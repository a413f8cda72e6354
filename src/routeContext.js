// `require.context` exists only in Metro, so it has its own module, which Jest replaces.
export const routeContext = require.context("../app", true, /\.js$/);
