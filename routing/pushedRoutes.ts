/** Every route but the layouts and the tabs. A browser gets this file, and all that only it needs, after Home. */
export const routes = require.context("../app", true, /^\.\/(?!_layout|\(tabs\)).*\.tsx$/);

export { warmUps } from "./warmUps";
