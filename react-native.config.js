module.exports = {
  dependencies: {
    // It links ML Kit, whose usage metrics cannot be disabled on iOS. AVFoundation scans there.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
