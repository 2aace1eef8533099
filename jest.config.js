const SETUP_DEVICES = './test-support/jest/setupDevices.js';

// Dependencies that ship only ES modules, which Jest must transform.
const ESM_PACKAGES = 'htmlparser2|entities|domelementtype|domhandler|domutils|dom-serializer';

const nodeProject = {
  displayName: 'node',
  testEnvironment: './test-support/jest/TimeZoneEnvironment.js',
  roots: ['<rootDir>/src'],
  testMatch: ['<rootDir>/src/{api,db,lib}/**/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
  setupFilesAfterEnv: [SETUP_DEVICES],
};

function buildPhoneProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/src'],
    testMatch: ['<rootDir>/src/{__tests__,components,hooks,platform}/**/*.test.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|@shopify|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', './test-support/jest/setupPhone.js'],
    setupFilesAfterEnv: [SETUP_DEVICES],
  };
}

module.exports = {
  globalSetup: './test-support/jest/globalSetup.js',
  globalTeardown: './test-support/jest/globalTeardown.js',
  testTimeout: 120_000,
  projects: [nodeProject, buildPhoneProject('ios'), buildPhoneProject('android')],
};
