import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, joinClassNames, RowGroup, Text, useAnnouncement } from '../../../components/ui';
import { useTheme } from '../../../theme/theme-context';

const STEPS = ['uploading', 'reading', 'summarizing', 'done'];

const APPEARANCES = {
  completed: { markerClasses: 'bg-accent', icon: Check, iconColor: 'onAccent', textColor: 'text' },
  active: { markerClasses: 'bg-transparent', textColor: 'text' },
  pending: { markerClasses: 'border border-input-border', textColor: 'textMuted' },
  failed: { markerClasses: 'bg-danger-muted', icon: X, iconColor: 'danger', textColor: 'danger' },
};

export function ProgressSteps({ completedStepCount, isFailed }) {
  const { t } = useTranslation('import');
  const currentStep = STEPS[completedStepCount] ?? STEPS.at(-1);
  useAnnouncement(isFailed ? null : t(`processing.steps.${currentStep}`));

  function getStepState(index) {
    if (index < completedStepCount) return 'completed';
    if (index > completedStepCount) return 'pending';
    return isFailed ? 'failed' : 'active';
  }

  return (
    <RowGroup className="mt-3">
      {STEPS.map((step, index) => (
        <StepRow key={step} label={t(`processing.steps.${step}`)} state={getStepState(index)} />
      ))}
    </RowGroup>
  );
}

function StepRow({ label, state }) {
  const { t } = useTranslation('import');
  const { colors } = useTheme();
  const { markerClasses, icon, iconColor, textColor } = APPEARANCES[state];
  return (
    <View
      accessible
      role="group"
      aria-label={t(`processing.stepStates.${state}`, { label })}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3"
    >
      <View className={joinClassNames('size-7 items-center justify-center rounded-full', markerClasses)}>
        {icon && <Icon icon={icon} size={16} color={iconColor} />}
        {state === 'active' && <ActivityIndicator color={colors.accentText} />}
      </View>
      <Text variant="row" color={textColor} className="flex-1">
        {label}
      </Text>
    </View>
  );
}
