import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components/ui';
import { useFormatters } from '../../../i18n/use-formatters';
import { useNow } from '../../../lib/use-now';
import { useSession } from '../../auth/use-session';
import { useTodoHeadline } from '../../todos/use-todo-headline';
import { getDayPeriod } from '../day-period';

export function Greeting({ hasChats }) {
  const { t } = useTranslation('home');
  const { formatLongDay } = useFormatters();
  const now = useNow();
  const name = useSession().user?.displayName;
  const headline = useTodoHeadline();
  const greeting = t(`greeting.${getDayPeriod(now)}`);

  return (
    <View className="mt-6 px-1">
      <Text variant="section" color="accentText">
        {formatLongDay(now)}
      </Text>
      <Text role="heading" variant="title" className="mt-2">
        {name ? t('greetingWithName', { greeting, name }) : greeting}
      </Text>
      {hasChats && headline && (
        <Touchable role="link" className="-my-1.5 min-h-touch py-1.5" onPress={() => router.navigate('/todos')}>
          <Text variant="subtitle">{headline}</Text>
        </Touchable>
      )}
    </View>
  );
}
