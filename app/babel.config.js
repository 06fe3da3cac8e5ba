const inlineSettings = [
  'transform-inline-environment-variables',
  { include: ['API_URL', 'SENTRY_DSN'] },
];

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Tests read the settings as they run; Jest's cache would keep an old value.
    ...(api.env('test') ? [] : [inlineSettings]),
    // Metro compiles `import()` itself; Jest does not.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    // zod uses `export * as`, which the preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
});
