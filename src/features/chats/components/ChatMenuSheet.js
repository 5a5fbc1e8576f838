import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../../components/ui';

export function ChatMenuSheet({ chat, onImport, onDelete, onClose }) {
  const { t } = useTranslation('chats');
  const actions = [
    { label: t('reimport'), icon: RefreshCw, onPress: onImport },
    { label: t('deletion.action'), icon: Trash, isDanger: true, onPress: onDelete },
  ];
  return <MenuSheet title={chat.title} actions={actions} onClose={onClose} />;
}
