import { MAX_MESSAGE_COUNT } from '@tachles/common';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Notice, TextButton, Tile } from '../../../components/ui';
import { useFormatters } from '../../../i18n/use-formatters';

/** Shows which part of the export will be sent. */
export function ExportCard({ chatExport: { messages, isTruncated }, onChangeFile }) {
  const { t } = useTranslation('import');
  const { formatPeriod } = useFormatters();
  return (
    <>
      <Card className="mt-2">
        <ListRow
          leading={<Tile icon={FileText} tone="soft" />}
          title={t('common:messageCount', { count: messages.length })}
          subtitle={formatPeriod(messages[0].sentAt, messages.at(-1).sentAt)}
          trailing={<TextButton label={t('form.change')} aria-label={t('form.changeFile')} onPress={onChangeFile} />}
        />
      </Card>
      {isTruncated && (
        <Notice icon={Info} message={t('form.truncated', { maxCount: MAX_MESSAGE_COUNT })} className="mt-2" />
      )}
    </>
  );
}
