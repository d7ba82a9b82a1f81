export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['core', 'server', 'cli', 'bench'].map((folder) => `<rootDir>/${folder}`),
      testMatch: ['**/*.test.ts'],
      extensionsToTreatAsEsm: ['.ts'],
      transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }] },
      setupFiles: ['<rootDir>/scripts/seed-property-tests.mjs'],
    },
  ],
};
