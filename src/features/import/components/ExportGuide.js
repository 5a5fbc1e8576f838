import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Chip, ChipGroup, RowGroup, SectionLabel, Text, UserText } from '../../../components/ui';
import { findRange } from '../../../i18n/text-segments';

const PLATFORMS = ['ios', 'android'];
const STEPS = ['open', 'export', 'media', 'share'];

/** The steps of exporting a chat from WhatsApp, starting with those of this phone's platform. */
export function ExportGuide() {
  const { t } = useTranslation('import');
  const [platform, setPlatform] = useState(Platform.OS === 'android' ? 'android' : 'ios');

  return (
    <>
      <SectionLabel label={t('guide.label')} />
      <ChipGroup label={t('guide.phoneType')} className="mb-2">
        {PLATFORMS.map((name) => (
          <Chip
            key={name}
            label={t(`guide.platforms.${name}.name`)}
            isSelected={name === platform}
            onPress={() => setPlatform(name)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        {STEPS.map((step, index) => {
          const target = t(`guide.platforms.${platform}.${step}`);
          return (
            <GuideStep key={step} number={index + 1} text={t(`guide.steps.${step}`, { target })} target={target} />
          );
        })}
      </RowGroup>
    </>
  );
}

/** `target`, the part of `text` that names what to tap, is highlighted. */
function GuideStep({ number, text, target }) {
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-surface-muted">
        <Text variant="tag">{number}</Text>
      </View>
      <UserText text={text} highlights={[findRange(text, target)]} className="flex-1" />
    </View>
  );
}
