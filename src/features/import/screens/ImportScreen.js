import { useLocalSearchParams } from 'expo-router';

import { FilePrompt } from '../components/FilePrompt';
import { ImportForm } from '../components/ImportForm';
import { useChatExport } from '../use-chat-export';
import { useImportDraft } from '../use-import-draft';

export function ImportScreen() {
  const { spaceId } = useLocalSearchParams();
  const { draft, updateDraft } = useImportDraft(spaceId);
  const { chatExport, readId, isReading, error, pickFile } = useChatExport(draft);

  if (!chatExport) return <FilePrompt isReading={isReading} error={error} onPickFile={pickFile} />;
  // The key gives each file its own default name and idempotency key.
  return (
    <ImportForm
      key={readId}
      chatExport={chatExport}
      draft={draft}
      onDraftChange={updateDraft}
      onChangeFile={pickFile}
    />
  );
}
