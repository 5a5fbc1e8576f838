import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NavigationBar, QueryState, ScrollScreen } from '../../../components/ui';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useDevice } from '../../../lib/device-context';
import { isExpired } from '../../../lib/expiry';
import { useNow } from '../../../lib/use-now';
import { useChat, useRetryChat } from '../../chats/api';
import { ProblemCard } from '../components/ProblemCard';
import { ProgressView } from '../components/ProgressView';

/** Long enough to see the last step complete. */
const DIGEST_DELAY_MS = 700;

export function ProcessingScreen() {
  const { chatId } = useLocalSearchParams();
  const query = useChat(chatId);
  const chat = query.data;
  useDigestRedirect(chatId, chat?.status === 'done');

  if (!chat) {
    return (
      <ScrollScreen header={<NavigationBar />}>
        <QueryState query={query} />
      </ScrollScreen>
    );
  }
  const footer = chat.status === 'failed' && <FailureFooter chat={chat} />;
  return <ProgressView title={chat.title} messageCount={chat.messageCount} status={chat.status} footer={footer} />;
}

/** Waits for focus, because a share can open Import above this screen. */
function useDigestRedirect(chatId, isDone) {
  const { haptics } = useDevice();
  useFocusEffect(
    useCallback(() => {
      if (!isDone) return undefined;
      haptics.playSuccess();
      const timer = setTimeout(() => router.replace(`/chats/${chatId}`), DIGEST_DELAY_MS);
      return () => clearTimeout(timer);
    }, [chatId, haptics, isDone]),
  );
}

function FailureFooter({ chat }) {
  const { t } = useTranslation('import');
  const getErrorMessage = useErrorMessage();
  const now = useNow();
  const { mutate: retryChat, isPending, error } = useRetryChat();
  const reason = getErrorMessage({ code: chat.failureReason });

  if (isExpired(chat.transcriptExpiresAt, now) || error?.code === 'transcript_expired') {
    return (
      <>
        <ProblemCard icon={CircleAlert} title={reason} hint={t('errors:transcript_expired')} />
        <Button label={t('processing.importAgain')} onPress={() => router.replace(`/import?spaceId=${chat.spaceId}`)} />
      </>
    );
  }
  return (
    <>
      <ProblemCard
        icon={CircleAlert}
        title={reason}
        hint={error ? getErrorMessage(error) : t('processing.retryHint')}
      />
      <Button label={t('common:retry')} isLoading={isPending} onPress={() => retryChat(chat.id)} />
    </>
  );
}
