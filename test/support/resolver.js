const presetResolver = require(require("jest-expo/jest-preset").resolver);

/**
 * Gives Jest the entry of gesture-handler that Metro gives phones. In its "main" build Babel cannot find
 * the callbacks to turn into worklets, and each swipeable row reports an error that no phone has.
 */
module.exports = (request, options) =>
  presetResolver(request, {
    ...options,
    ...(request.startsWith("react-native-gesture-handler") && {
      packageFilter: (manifest) => ({ ...manifest, main: manifest["react-native"] }),
    }),
  });
