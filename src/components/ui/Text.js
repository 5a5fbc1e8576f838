import { Children } from 'react';
import { Text as NativeText } from 'react-native';

import { getDirectionPrefix } from '../../i18n/bidi';
import { getLanguageDirection } from '../../i18n/languages';
import { useLocale } from '../../i18n/locale-context';
import { getFontFamily, getScript } from '../../theme/fonts';
import { joinClassNames } from './class-names';

export const MAX_FONT_SCALE = 2;
/** Large type is already legible, and at twice its size a single word exceeds a narrow screen. */
const MAX_TITLE_FONT_SCALE = 1.4;

/** `latin` and `hebrew` are the classes for that script: Hebrew has neither capitals nor letter spacing. */
const VARIANTS = {
  wordmark: { size: 'text-wordmark', weight: 'bold', latin: 'tracking-[-1.5px]', maxFontScale: 1 },
  title: { size: 'text-title', weight: 'bold', latin: 'tracking-[-0.6px]', maxFontScale: MAX_TITLE_FONT_SCALE },
  subtitle: { size: 'text-subtitle', weight: 'light', latin: 'tracking-[-0.5px]', maxFontScale: MAX_TITLE_FONT_SCALE },
  heading: { size: 'text-heading', weight: 'bold', latin: 'tracking-[-0.2px]' },
  row: { size: 'text-row', weight: 'semibold' },
  body: { size: 'text-body', weight: 'regular' },
  label: { size: 'text-body', weight: 'semibold' },
  caption: { size: 'text-caption', weight: 'regular' },
  tag: { size: 'text-caption', weight: 'semibold' },
  section: { weight: 'bold', latin: 'text-section uppercase tracking-[1px]', hebrew: 'text-section-hebrew' },
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-text-muted',
  accentText: 'text-accent-text',
  danger: 'text-danger',
  onAccent: 'text-on-accent',
  onInverse: 'text-on-inverse',
};

const ALIGNMENT_CLASSES = { start: 'align-start', center: 'text-center', end: 'align-end' };

function getPlainText(children) {
  return Children.toArray(children)
    .map((child) => (typeof child === 'object' ? getPlainText(child.props.children) : child))
    .join('');
}

/**
 * Text in the font of its script. `direction` defaults to that of the interface language, and `align` is relative to
 * the layout. Text that users wrote belongs in UserText or MessageText.
 */
export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  direction,
  className,
  style,
  children,
  ...props
}) {
  const { language } = useLocale();
  const { size, weight, maxFontScale = MAX_FONT_SCALE, ...scriptClasses } = VARIANTS[variant];
  const writingDirection = direction ?? getLanguageDirection(language);
  const text = getPlainText(children);

  return (
    <NativeText
      className={joinClassNames(
        size,
        scriptClasses[getScript(text)],
        COLOR_CLASSES[color],
        ALIGNMENT_CLASSES[align],
        className,
      )}
      style={[{ fontFamily: getFontFamily(text, weight), writingDirection }, style]}
      maxFontSizeMultiplier={maxFontScale}
      {...props}
    >
      {getDirectionPrefix(text, writingDirection)}
      {children}
    </NativeText>
  );
}
