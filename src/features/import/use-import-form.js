import { useForm, useWatch } from 'react-hook-form';

import { useSettings } from '../../lib/settings';
import { useChats } from '../chats/api';
import { findImportsByTitle } from '../chats/chat-imports';
import { useSpaces } from '../spaces/api';
import { selectSpaceId } from './default-space';

/** Holds the chat name, Space and language hint. Until the user chooses a Space, it follows the chat name. */
export function useImportForm({ detectedTitle, requestedSpaceId }) {
  const { settings } = useSettings();
  const spacesQuery = useSpaces();
  const { data: chats = [] } = useChats();
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { title: detectedTitle ?? '', requestedSpaceId, langHint: 'auto' },
  });
  const values = useWatch({ control });

  const earlierImports = findImportsByTitle(chats, values.title);
  const spaceId = selectSpaceId({
    spaces: spacesQuery.data ?? [],
    requestedSpaceId: values.requestedSpaceId,
    earlierImports,
    lastSpaceId: settings.lastSpaceId,
  });

  return {
    control,
    handleSubmit,
    spacesQuery,
    fields: { title: values.title.trim(), spaceId, langHint: values.langHint },
    isTitleEdited: Boolean(formState.dirtyFields.title),
    isReimport: earlierImports.some((chat) => chat.spaceId === spaceId),
    setSpaceId: (id) => setValue('requestedSpaceId', id),
    setLangHint: (langHint) => setValue('langHint', langHint),
  };
}
