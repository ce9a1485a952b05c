import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'tests/*.test.ts'],
    testTimeout: 120_000,
    alias: { 'expo-crypto': 'node:crypto' },
  },
});
