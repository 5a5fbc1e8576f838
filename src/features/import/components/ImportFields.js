import { MAX_CHAT_TITLE_LENGTH, normalizeName } from '@tachles/common';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipGroup,
  ErrorNotice,
  FormTextField,
  Notice,
  SectionLabel,
  Text,
} from '../../../components/ui';

const LANGUAGE_HINTS = ['auto', 'he', 'en'];

/** An edited name stays when the file changes, so the field offers `detectedTitle`, which may be another chat's. */
export function ChatNameField({ control, detectedTitle, isEdited, onChange }) {
  const { t } = useTranslation('import');
  const rules = {
    validate: (title) => normalizeName(title) !== '' || t('form.nameRequired'),
    maxLength: { value: MAX_CHAT_TITLE_LENGTH, message: t('form.nameTooLong', { maxLength: MAX_CHAT_TITLE_LENGTH }) },
  };
  return (
    <>
      <SectionLabel label={t('form.name')} />
      <FormTextField
        control={control}
        name="title"
        rules={rules}
        label={t('form.name')}
        isLabelHidden
        placeholder={t('form.namePlaceholder')}
        hint={detectedTitle ? undefined : t('form.nameHint')}
        returnKeyType="done"
        onChangeText={onChange}
      />
      {detectedTitle !== null && isEdited && (
        <Button
          label={t('form.useDetectedName', { title: detectedTitle })}
          icon={FileText}
          size="small"
          variant="secondary"
          className="-mb-2 mt-1"
          onPress={() => onChange(detectedTitle)}
        />
      )}
    </>
  );
}

export function SpacePicker({ query, value, isReimport, onChange, onCreate }) {
  const { t } = useTranslation('import');
  return (
    <>
      <SectionLabel label={t('form.space')} />
      <ErrorNotice
        error={query.error}
        action={{ label: t('common:retry'), onPress: () => query.refetch() }}
        className="mb-2"
      />
      <ChipGroup label={t('form.space')}>
        {query.data?.map(({ id, name, emoji }) => (
          <Chip key={id} label={name} emoji={emoji} isSelected={id === value} onPress={() => onChange(id)} />
        ))}
        <Chip role="button" icon={Plus} label={t('common:newSpace')} onPress={onCreate} />
      </ChipGroup>
      {query.data?.length === 0 && (
        <Text variant="caption" color="textMuted" className="mt-1 px-1">
          {t('form.spaceHint')}
        </Text>
      )}
      {isReimport && <Notice tone="soft" icon={Sparkles} message={t('form.reimport')} className="mt-2" />}
    </>
  );
}

export function LanguagePicker({ value, onChange }) {
  const { t } = useTranslation('import');
  return (
    <>
      <SectionLabel label={t('form.language')} />
      <ChipGroup label={t('form.language')}>
        {LANGUAGE_HINTS.map((hint) => (
          <Chip
            key={hint}
            label={t(`languageHints.${hint}`)}
            isSelected={hint === value}
            onPress={() => onChange(hint)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
