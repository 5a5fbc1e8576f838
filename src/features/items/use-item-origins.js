import { useMemo } from 'react';

import { useChats } from '../chats/api';
import { useSpaces } from '../spaces/api';

function indexById(records = []) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the Chats and Spaces that items belong to. The maps are empty until their lists load. */
export function useItemOrigins() {
  const { data: chats } = useChats();
  const { data: spaces } = useSpaces();
  return useMemo(() => ({ chatsById: indexById(chats), spacesById: indexById(spaces) }), [chats, spaces]);
}
