const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The worklets Babel plugin does not recognize callbacks in gesture-handler's
// CommonJS build, so the package resolves to its source, as it does in Metro.
const preferSourceEntry = manifest => ({
  ...manifest,
  main: manifest['react-native'] ?? manifest.main,
});

module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    request.startsWith('react-native-gesture-handler')
      ? { ...options, packageFilter: preferSourceEntry }
      : options,
  );
