module.exports = {
  dependencies: {
    // iOS scans with AVFoundation through VisionCamera's core, so ML Kit is linked on Android only.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
