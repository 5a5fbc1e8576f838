import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useErrorMessage } from '../../i18n/use-error-message';
import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONES } from './tones';
import { useAnnouncement } from './use-announcement';

/** An inline note. With the danger tone it is an alert, which screen readers announce. */
export function Notice({ icon, message, tone = 'neutral', action, className }) {
  const { background, color } = TONES[tone];
  const isAlert = tone === 'danger';
  const isPlain = tone === 'plain';
  useAnnouncement(isAlert ? message : null);

  return (
    <View
      className={joinClassNames(
        'flex-row items-center gap-3 rounded-tile',
        isPlain ? 'px-1' : 'px-4',
        background,
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="caption"
          color={color}
          className={joinClassNames('shrink grow basis-32', !isPlain && 'py-3')}
        >
          {message}
        </Text>
        {action && <TextButton color={isAlert ? 'danger' : 'text'} {...action} />}
      </View>
    </View>
  );
}

/** Shows the translated cause of a failed request, or nothing when `error` is null. */
export function ErrorNotice({ error, ...props }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return <Notice tone="danger" icon={CircleAlert} message={getErrorMessage(error)} {...props} />;
}
