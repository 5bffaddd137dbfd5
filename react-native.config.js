// ML Kit reports usage to Google, and iOS cannot deny an app the network.
const androidOnly = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@react-native-ml-kit/text-recognition': androidOnly,
    '@react-native-ml-kit/barcode-scanning': androidOnly,
  },
};
