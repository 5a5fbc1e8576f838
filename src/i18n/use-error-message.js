import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates the `code` of an API or parser error. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');
  return useCallback((error) => t(`errors:${error?.code}`, { defaultValue: t('unknown') }), [t]);
}
