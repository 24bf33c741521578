module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    setupFilesAfterEnv: ["<rootDir>/jest.setup.js"],
  })),
};
