// No `assets` entry: both native projects read src/assets/fonts in place.
module.exports = {
  project: {
    ios: { automaticPodsInstallation: true },
  },
};
