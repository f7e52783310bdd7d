import baseConfig from './playwright.config.mjs';

export default { ...baseConfig, testMatch: '**/e2e/screenshots/*.spec.mjs', timeout: 300_000 };
