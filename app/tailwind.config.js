const { FONTS, PALETTES, TYPE } = require('./src/ui/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

// Type is in rem and space is in points, so that large text grows on the web just as it does on a phone.
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48, 64];

module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...mapValues(PALETTES.light, (_, role) => `var(--${role})`) },
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    fontSize: mapValues(TYPE, ([size, line]) => [`${size / 16}rem`, `${line / 16}rem`]),
    borderRadius: { none: '0', sm: '4px', DEFAULT: '8px', lg: '12px', full: '9999px' },
    extend: {
      fontFamily: mapValues(FONTS, (name) => [name]),
      maxWidth: { form: '600px', wide: '960px' },
    },
  },
};
