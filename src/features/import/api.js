import { useDevice } from '../../lib/device-context';
import { queryKeys } from '../../lib/query-keys';
import { useServices } from '../../lib/services-context';
import { useExclusiveMutation } from '../../lib/use-exclusive-mutation';

/**
 * Uploads parsed messages and resolves with `{ chatId }`.
 * Variables: `{ messages, spaceId, title, langHint, dateOrder, isTruncated, idempotencyKey }`.
 */
export function useUploadChat() {
  const { api, changeQueue, queryClient } = useServices();
  const device = useDevice();

  async function uploadChat({ messages, spaceId, title, langHint, dateOrder, isTruncated, idempotencyKey }) {
    // A re-import keeps the items that the user pinned or edited, so the server should know of those changes.
    changeQueue.flush();
    const fields = { spaceId, title, langHint, dateOrder, isTruncated, timeZone: device.locale.getTimeZone() };
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
    const upload = await device.files.createUploadPart(JSON.stringify(messages));
    form.append('messages', upload.part);
    try {
      return await api.post('/chats', form, { headers: { 'Idempotency-Key': idempotencyKey } });
    } finally {
      await upload.remove();
    }
  }

  function refetchLists() {
    queryClient.invalidateQueries({ queryKey: queryKeys.spaces });
    return queryClient.invalidateQueries({ queryKey: queryKeys.chats });
  }

  return useExclusiveMutation({
    mutationFn: uploadChat,
    // The mutation waits for this, so that Processing opens with the new Chat already cached.
    onSuccess: refetchLists,
    onError: () => {
      // The Chat exists if only the response was lost, and the Space may have been deleted on another phone.
      refetchLists();
    },
  });
}
