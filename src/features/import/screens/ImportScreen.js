import { useLocalSearchParams } from 'expo-router';

import { FilePrompt } from '../components/FilePrompt';
import { ImportForm } from '../components/ImportForm';
import { useChatExport } from '../use-chat-export';

export function ImportScreen() {
  const { spaceId } = useLocalSearchParams();
  const { chatExport, readId, isReading, error, pickFile } = useChatExport();

  if (!chatExport) return <FilePrompt isReading={isReading} error={error} onPickFile={pickFile} />;
  // The key gives each file its own form values and idempotency key.
  return <ImportForm key={readId} chatExport={chatExport} requestedSpaceId={spaceId} onChangeFile={pickFile} />;
}
