module.exports = {
  project: {
    android: { packageName: 'de.klarzeit.app' },
    ios: { automaticPodsInstallation: true },
  },
};
