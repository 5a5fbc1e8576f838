import { View } from 'react-native';

import { joinDetails } from '../../i18n/bidi';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** The heading of a section. A `count` of zero is not shown. */
export function SectionLabel({ label, count, action }) {
  return (
    <View className="-mb-1 mt-2 min-h-touch flex-row flex-wrap items-center gap-x-3 px-1">
      <Text role="heading" variant="section" color="accentText" className="max-w-full grow py-2">
        {joinDetails([label, count])}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
