import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, TextField } from '../../../components/ui';
import { suggestAssignees } from '../assignees';

/** Edits the form's `assignee` and `assignedToAll`: a typed name, or one of the suggestions below the field. */
export function AssigneeField({ control, chat, rules }) {
  const { t } = useTranslation('items');
  const { field: assigneeField, fieldState } = useController({ control, name: 'assignee', rules });
  const { field: assignedToAllField } = useController({ control, name: 'assignedToAll' });
  const senders = chat ? suggestAssignees(chat, assigneeField.value) : [];
  const options = [
    ...(chat?.selfSender ? [{ label: t('assignees.self'), assignee: chat.selfSender }] : []),
    { label: t('assignees.everyone'), assignee: '', assignedToAll: true },
    { label: t('assignees.nobody'), assignee: '' },
    ...senders.map((sender) => ({ label: sender, assignee: sender })),
  ];

  function setAssignment(assignee, assignedToAll) {
    assigneeField.onChange(assignee);
    assignedToAllField.onChange(assignedToAll);
  }

  return (
    <View className="gap-2">
      <TextField
        label={t('form.assignee')}
        icon={assignedToAllField.value ? Users : User}
        placeholder={assignedToAllField.value ? t('assignees.everyone') : t('assignees.nobody')}
        value={assigneeField.value}
        error={fieldState.error?.message}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(assignee) => setAssignment(assignee, false)}
      />
      <ChipGroup label={t('form.assigneeSuggestions')}>
        {options.map(({ label, assignee, assignedToAll = false }) => (
          <Chip
            key={`${assignedToAll}:${assignee}`}
            label={label}
            isSelected={assignee === assigneeField.value && assignedToAll === assignedToAllField.value}
            onPress={() => setAssignment(assignee, assignedToAll)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
