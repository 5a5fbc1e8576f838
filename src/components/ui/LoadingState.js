import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../theme/theme-context';
import { RowGroup } from './Card';
import { joinClassNames } from './class-names';
import { Tile } from './Tile';

const TITLE_WIDTH_CLASSES = ['w-3/5', 'w-4/5', 'w-1/2'];

export function LoadingState() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-6 py-4">
      <RowGroup>
        {TITLE_WIDTH_CLASSES.map((widthClass) => (
          <View key={widthClass} className="flex-row items-center gap-3 px-4 py-3">
            <Tile />
            <View className="flex-1 gap-2.5">
              <View className={joinClassNames('h-3.5 rounded-full bg-surface-muted', widthClass)} />
              <View className="h-2.5 w-2/5 rounded-full bg-surface-muted" />
            </View>
          </View>
        ))}
      </RowGroup>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
    </View>
  );
}
