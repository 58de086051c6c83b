module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro selects this profile for the phone. Jest's default compiles to slower, older syntax.
    test: { presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]] },
  },
};
