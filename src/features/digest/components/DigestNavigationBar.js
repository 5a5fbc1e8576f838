import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuSheet, navigateBack, NavigationBar } from '../../../components/ui';
import { DeleteChatSheet } from '../../chats/components/DeleteChatSheet';
import { useShareActions } from '../../share/use-share-actions';
import { SelfSenderSheet } from './SelfSenderSheet';

/** Sharing is offered once `items` has loaded. */
export function DigestNavigationBar({ chat, items }) {
  const { t } = useTranslation('digest');
  const { shareDigest } = useShareActions();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const menuActions = [
    { label: t('chats:reimport'), icon: RefreshCw, onPress: () => router.navigate(`/import?spaceId=${chat.spaceId}`) },
    { label: t('selfSender.title'), icon: UserCheck, onPress: () => setOpenSheet('selfSender') },
    { label: t('chats:deletion.action'), icon: Trash, isDanger: true, onPress: () => setOpenSheet('delete') },
  ];

  return (
    <>
      <NavigationBar>
        {items && <IconButton icon={Share} label={t('share')} onPress={() => shareDigest(chat, items)} />}
        <IconButton icon={Ellipsis} label={t('common:more')} onPress={() => setOpenSheet('menu')} />
      </NavigationBar>
      {openSheet === 'menu' && <MenuSheet title={chat.title} actions={menuActions} onClose={closeSheet} />}
      {openSheet === 'selfSender' && <SelfSenderSheet chat={chat} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteChatSheet chat={chat} onClose={closeSheet} onDeleted={navigateBack} />}
    </>
  );
}
