import { useForm, useWatch } from 'react-hook-form';

import { useSettings } from '../../lib/settings';
import { useChats } from '../chats/api';
import { findImportsByTitle } from '../chats/chat-imports';
import { useSpaces } from '../spaces/api';
import { selectSpaceId } from './default-space';

/**
 * Returns the upload's fields: the values of `draft`, completed with defaults. Until the user chooses a Space, it
 * follows the chat name.
 */
export function useImportForm({ detectedTitle, draft, onDraftChange }) {
  const { settings } = useSettings();
  const spacesQuery = useSpaces();
  const { data: chats = [] } = useChats();
  const defaultTitle = detectedTitle ?? '';
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { title: draft.title || defaultTitle },
  });
  const { isSubmitted } = formState;
  const title = useWatch({ control, name: 'title' });

  const earlierImports = findImportsByTitle(chats, title);
  const spaceId = selectSpaceId({
    spaces: spacesQuery.data ?? [],
    requestedSpaceId: draft.spaceId,
    earlierImports,
    lastSpaceId: settings.lastSpaceId,
  });

  function setTitle(nextTitle) {
    setValue('title', nextTitle, { shouldValidate: isSubmitted });
    onDraftChange({ title: nextTitle === defaultTitle ? null : nextTitle });
  }

  return {
    control,
    handleSubmit,
    setTitle,
    spacesQuery,
    fields: { title: title.trim(), spaceId, langHint: draft.langHint },
    isTitleEdited: title !== defaultTitle,
    isReimport: earlierImports.some((chat) => chat.spaceId === spaceId),
  };
}
