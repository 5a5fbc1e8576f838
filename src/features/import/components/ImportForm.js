import { SUMMARY_RETENTION_DAYS, TRANSCRIPT_RETENTION_HOURS } from '@tachles/common';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard, NavigationBar, Notice, PageTitle, ScrollScreen } from '../../../components/ui';
import { SpaceSheet } from '../../spaces/components/SpaceSheet';
import { useExportUpload } from '../use-export-upload';
import { useImportForm } from '../use-import-form';
import { ExportCard } from './ExportCard';
import { ChatNameField, LanguagePicker, SpacePicker } from './ImportFields';
import { ImportFooter } from './ImportFooter';
import { ProgressView } from './ProgressView';

export function ImportForm({ chatExport, draft, onDraftChange, onChangeFile }) {
  const { t } = useTranslation('import');
  const form = useImportForm({ detectedTitle: chatExport.title, draft, onDraftChange });
  const { startUpload, isUploading, error } = useExportUpload(chatExport);
  const [spaceSheet, setSpaceSheet] = useState(null);
  const { fields, spacesQuery } = form;

  function submitForm() {
    if (fields.spaceId) startUpload(fields);
    else setSpaceSheet({ uploadsOnSave: true });
  }

  function handleSpaceSaved(space) {
    onDraftChange({ spaceId: space.id });
    if (spaceSheet.uploadsOnSave) startUpload({ ...fields, spaceId: space.id });
  }

  if (isUploading) {
    return <ProgressView title={fields.title} messageCount={chatExport.messages.length} status="uploading" />;
  }

  const footer = (
    <ImportFooter error={error} isReady={Boolean(spacesQuery.data)} onSubmit={form.handleSubmit(submitForm)} />
  );

  return (
    <ScrollScreen header={<NavigationBar />} footer={footer} hasOfflineBanner={false}>
      <PageTitle eyebrow={t('eyebrow')} title={t('form.title')} />
      <ExportCard chatExport={chatExport} onChangeFile={onChangeFile} />
      <ChatNameField
        control={form.control}
        detectedTitle={chatExport.title}
        isEdited={form.isTitleEdited}
        onChange={form.setTitle}
      />
      <SpacePicker
        query={spacesQuery}
        value={fields.spaceId}
        isReimport={form.isReimport}
        onChange={(spaceId) => onDraftChange({ spaceId })}
        onCreate={() => setSpaceSheet({ uploadsOnSave: false })}
      />
      <LanguagePicker value={fields.langHint} onChange={(langHint) => onDraftChange({ langHint })} />
      <RetentionNote />
      <DiscardGuard isDirty={form.isTitleEdited} />
      {spaceSheet && <SpaceSheet onSaved={handleSpaceSaved} onClose={() => setSpaceSheet(null)} />}
    </ScrollScreen>
  );
}

/** Scrolls with the form, so that it takes no room from the name field while the keyboard is open. */
function RetentionNote() {
  const { t } = useTranslation('import');
  const message = t('form.retention', { hourCount: TRANSCRIPT_RETENTION_HOURS, dayCount: SUMMARY_RETENTION_DAYS });
  return <Notice tone="plain" icon={ShieldCheck} message={message} className="mt-auto pt-6" />;
}
