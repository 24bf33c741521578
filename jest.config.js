module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    setupFilesAfterEnv: ["<rootDir>/jest.setup.js"],
  })),
};
