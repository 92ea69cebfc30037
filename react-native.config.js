module.exports = {
  dependencies: {
    // On Android it would add the VIBRATE permission. The system click serves there.
    'react-native-haptic-feedback': { platforms: { android: null } },
  },
};
