module.exports = api => {
  if (api.env() === 'production' && !process.env.APTO_API_URL?.startsWith('https://')) {
    throw new Error(
      `APTO_API_URL must be an https:// address in a release build; received "${process.env.APTO_API_URL}"`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [['transform-inline-environment-variables', { include: ['APTO_API_URL'] }]],
  };
};
