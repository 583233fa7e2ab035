const baseConfig = require('../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  globalSetup: '<rootDir>/e2e/support/startServer.js',
  globalTeardown: '<rootDir>/e2e/support/stopServer.js',
  setupFilesAfterEnv: [...baseConfig.setupFilesAfterEnv, '<rootDir>/e2e/support/setup.ts'],
  maxWorkers: 3,
  testTimeout: 120_000,
};
