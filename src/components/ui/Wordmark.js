import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme/theme-context';
import { joinClassNames } from './class-names';
import { Text } from './Text';

/** The app's name under a highlighter stroke. In the dark theme the stroke covers the letters, for contrast. */
export function Wordmark({ isLarge = false, className }) {
  const { t } = useTranslation('common');
  const isDark = useTheme().colorScheme === 'dark';
  return (
    <View className={joinClassNames('self-start', isDark ? 'px-2' : 'px-1', className)}>
      <View
        className={joinClassNames(
          'absolute bottom-0 end-0 start-0 bg-accent',
          isDark ? 'top-0 rounded-md' : 'top-1/2 rounded-sm',
        )}
      />
      <Text aria-label={t('appName')} variant={isLarge ? 'wordmark' : 'heading'} color="onAccent">
        {t('wordmark')}
      </Text>
    </View>
  );
}
