const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper gets the app's own icon set. Its default would add a 1.3 MB font that nothing draws.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === '@expo/vector-icons/MaterialCommunityIcons' ? '@expo/vector-icons/Feather' : name,
    platform,
  );

module.exports = config;
