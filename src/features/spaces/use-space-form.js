import { normalizeName } from '@tachles/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateSpace, useUpdateSpace } from './api';
import { DEFAULT_SPACE_EMOJI } from './components/EmojiPicker';

/** The form that edits `space`, or creates a Space when it is undefined. */
export function useSpaceForm(space, onSaved) {
  const { t } = useTranslation('spaces');
  const createSpace = useCreateSpace();
  const updateSpace = useUpdateSpace();
  const saveSpace = space ? updateSpace : createSpace;
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: space?.name ?? '', emoji: space?.emoji ?? DEFAULT_SPACE_EMOJI },
  });

  function handleError(error) {
    if (isNameError(error)) setError('name', { message: t('errors:space_name_taken') });
  }

  const submitForm = handleSubmit(({ name, emoji }) => {
    if (saveSpace.isPending) return;
    saveSpace.mutate({ id: space?.id, name: name.trim(), emoji }, { onSuccess: onSaved, onError: handleError });
  });

  return {
    control,
    submitForm,
    nameRules: { validate: (name) => normalizeName(name) !== '' || t('form.nameRequired') },
    isDirty: formState.isDirty,
    isPending: saveSpace.isPending,
    requestError: isNameError(saveSpace.error) ? null : saveSpace.error,
  };
}

function isNameError(error) {
  return error?.code === 'space_name_taken';
}
