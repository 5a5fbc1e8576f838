import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useDevice } from '../lib/device-context';
import { useNow } from '../lib/use-now';
import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';
import { buildLocaleTag } from './languages';
import { LocaleContext } from './locale-context';
import { useAppliedLanguage } from './use-applied-language';
import { FormattersContext } from './use-formatters';

/** Provides translations, direction and formatters. It renders nothing while a start-up reload is pending. */
export function LocaleProvider({ children }) {
  // useNow also re-renders on return to the foreground, which picks up a change of the phone's language.
  const todayMs = startOfDay(useNow()).getTime();
  const language = useAppliedLanguage();
  if (!language) return null;
  return (
    <LanguageProvider language={language} todayMs={todayMs}>
      {children}
    </LanguageProvider>
  );
}

function LanguageProvider({ language, todayMs, children }) {
  const device = useDevice();
  const isRtl = device.layout.isRtl();
  const firstWeekday = device.locale.getFirstWeekday();
  const uses24HourClock = device.locale.uses24HourClock();
  const localeTag = buildLocaleTag(language, device.locale.getLanguageTag());

  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({ language, localeTag, isRtl, layoutDirection: isRtl ? 'rtl' : 'ltr', firstWeekday }),
    [language, localeTag, isRtl, firstWeekday],
  );
  const formatters = useMemo(
    () => createFormatters({ i18n, localeTag, uses24HourClock, today: new Date(todayMs) }),
    [i18n, localeTag, uses24HourClock, todayMs],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </LocaleContext>
    </I18nextProvider>
  );
}
