const path = require('node:path');
const tokens = require('./src/theme/tokens.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toPixels = (size) => `${size}px`;

function mapTokens(group, getValue) {
  return Object.fromEntries(Object.entries(group).map(([name, value]) => [toKebabCase(name), getValue(value, name)]));
}

/** React Native has no logical `textAlign`: it swaps left and right in a right-to-left layout instead. */
function addTextAlignment({ addUtilities }) {
  addUtilities({ '.align-start': { textAlign: 'left' }, '.align-end': { textAlign: 'right' } });
}

module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.js')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...mapTokens(tokens.colors.light, (_, name) => `var(--${name})`) },
    fontSize: mapTokens(tokens.typeScale, ({ fontSize, lineHeight }) => [toPixels(fontSize), toPixels(lineHeight)]),
    extend: {
      borderRadius: mapTokens(tokens.radii, toPixels),
      spacing: mapTokens(tokens.spacing, toPixels),
    },
  },
  plugins: [addTextAlignment],
};
