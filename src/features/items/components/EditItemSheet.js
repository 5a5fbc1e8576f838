import { MAX_ITEM_TITLE_LENGTH, MAX_PLACE_LENGTH, MAX_SENDER_LENGTH } from '@tachles/common';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet, Text } from '../../../components/ui';
import { getFormValues, getItemChanges } from '../item-form';
import { AssigneeField } from './AssigneeField';
import { DateTimeField } from './DateTimeField';

/** Edits a to-do or an event. `onSave(item, changes)` is called only when a value changed. */
export function EditItemSheet({ item, chat, onSave, onClose }) {
  const { t } = useTranslation('items');
  const { control, formState, handleSubmit } = useForm({ defaultValues: getFormValues(item), mode: 'onChange' });
  const isTodo = item.type === 'todo';
  const limitLength = (maxLength) => ({ maxLength: { value: maxLength, message: t('form.tooLong', { maxLength }) } });
  const titleRules = {
    ...limitLength(MAX_ITEM_TITLE_LENGTH),
    validate: (title) => title.trim() !== '' || t('form.titleRequired'),
  };

  function saveValues(values) {
    const changes = getItemChanges(item, values);
    if (Object.keys(changes).length > 0) onSave(item, changes);
    onClose();
  }

  return (
    <Sheet
      title={isTodo ? t('form.todoHeading') : t('form.eventHeading')}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        rules={titleRules}
        multiline
        submitBehavior="blurAndSubmit"
      />
      {isTodo && <AssigneeField control={control} chat={chat} rules={limitLength(MAX_SENDER_LENGTH)} />}
      <DateTimeField control={control} label={isTodo ? t('form.dueDate') : t('form.date')} />
      {!isTodo && (
        <FormTextField
          control={control}
          name="place"
          label={t('form.place')}
          icon={MapPin}
          rules={limitLength(MAX_PLACE_LENGTH)}
        />
      )}
      <Button label={t('common:save')} onPress={handleSubmit(saveValues)} />
      <Text variant="caption" color="textMuted" align="center">
        {t('form.note')}
      </Text>
    </Sheet>
  );
}
