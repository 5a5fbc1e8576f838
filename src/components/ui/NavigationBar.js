import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';

/** Goes back, or to Home when the screen was opened by a link and has no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The back button of a stacked screen. `children` are its actions. */
export function NavigationBar({ onBack = navigateBack, children }) {
  const { t } = useTranslation('common');
  return (
    <View className="flex-row items-center justify-between px-screen py-1.5">
      <IconButton icon={ChevronLeft} label={t('back')} isMirrored onPress={onBack} />
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}
