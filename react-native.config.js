module.exports = {
  dependencies: {
    // On Android it would add the VIBRATE permission. The system click serves there.
    'react-native-haptic-feedback': { platforms: { android: null } },
    // On iOS it would link the photo library, which App Store Connect wants a permission text for.
    'react-native-share': { platforms: { ios: null } },
    // It writes a shared file on iOS. On Android it would add the ACCESS_NETWORK_STATE permission.
    'react-native-file-access': { platforms: { android: null } },
  },
};
