module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/builds/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  // uuid is published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
  maxWorkers: 1,
  testTimeout: 900_000,
};
