const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const SMALL_PHONE = {viewport: {width: 320, height: 640}, insets: {top: 24}};

const LARGEST_SIZES = {
  ...SMALL_PHONE,
  variantSettings: {textScale: 2.5, uiScale: 1.3},
};

const VARIANTS = {
  light: {},
  dark: {variantSettings: {theme: 'dark'}},
  lightNoir: {variantSettings: {theme: 'lightNoir'}},
  darkNoir: {variantSettings: {theme: 'darkNoir'}},
  small: SMALL_PHONE,
  largest: LARGEST_SIZES,
  largestSystemFont: {...LARGEST_SIZES, fontScale: 2},
  tablet: {viewport: {width: 820, height: 1180}, insets: {top: 24, bottom: 20}},
  landscape: {
    viewport: {width: 844, height: 390},
    insets: {left: 47, right: 47, bottom: 21},
  },
};

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  reporter: 'dot',
  use: {...baseConfig.use, deviceScaleFactor: 2},
  projects: Object.entries(VARIANTS).map(([name, use]) => ({name, use})),
});
