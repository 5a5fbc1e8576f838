import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@tachles/common';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  NavigationBar,
  Notice,
  PageTitle,
  ScrollScreen,
  Text,
  TextButton,
  Tile,
  useBackHandler,
  UserText,
} from '../../../components/ui';
import { CodeForm } from './CodeForm';
import { ResendButton } from './ResendButton';

export function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation('auth');
  const [resendCount, setResendCount] = useState(0);
  useBackHandler(onChangeEmail);

  return (
    <ScrollScreen hasOfflineBanner={false} header={<NavigationBar onBack={onChangeEmail} />}>
      <PageTitle title={t('code.title')} leading={<Tile icon={MailOpen} tone="accent" />} />
      <Text color="textMuted" className="mt-2 px-1">
        {t('code.description', { length: SIGN_IN_CODE_LENGTH })}
      </Text>
      <View className="-mt-2 mb-2 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <UserText text={email} variant="row" className="max-w-full py-2.5" />
        <TextButton label={t('code.changeEmail')} color="accentText" onPress={onChangeEmail} />
      </View>
      {/* A new code clears the previous one, its error and the cooldown. */}
      <View key={resendCount} className="gap-3">
        <CodeForm email={email} hint={t('code.hint', { minutes: SIGN_IN_CODE_TTL_MINUTES })} />
        {resendCount > 0 && <Notice icon={MailOpen} tone="soft" message={t('code.resent')} />}
        <ResendButton email={email} onSent={() => setResendCount(resendCount + 1)} />
      </View>
    </ScrollScreen>
  );
}
