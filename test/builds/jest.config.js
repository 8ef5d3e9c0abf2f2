module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/builds/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  maxWorkers: 1,
  testTimeout: 900_000,
};
