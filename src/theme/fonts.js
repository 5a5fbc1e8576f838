import { Heebo_300Light } from '@expo-google-fonts/heebo/300Light';
import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_600SemiBold } from '@expo-google-fonts/heebo/600SemiBold';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

const HEBREW_CHARACTER = /[\u0590-\u05ff\ufb1d-\ufb4f]/;

/** One family per weight, because Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_ASSETS = {
  'hebrew-light': Heebo_300Light,
  'hebrew-regular': Heebo_400Regular,
  'hebrew-semibold': Heebo_600SemiBold,
  'hebrew-bold': Heebo_700Bold,
  'latin-light': Inter_300Light,
  'latin-regular': Inter_400Regular,
  'latin-semibold': Inter_600SemiBold,
  'latin-bold': Inter_700Bold,
};

/** Mixed text counts as Hebrew: Heebo has Latin glyphs, whereas Inter has no Hebrew ones. */
export function getScript(text) {
  return HEBREW_CHARACTER.test(text) ? 'hebrew' : 'latin';
}

/** @param {'light' | 'regular' | 'semibold' | 'bold'} weight */
export function getFontFamily(text, weight) {
  return `${getScript(text)}-${weight}`;
}
