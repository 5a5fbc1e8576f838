import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Tile } from '../../../components/ui';
import { isolateText } from '../../../i18n/bidi';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard({ user }) {
  const { t } = useTranslation('settings');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card className="mt-2">
      <ListRow
        title={user.displayName || t('name.add')}
        subtitle={isolateText(user.email)}
        leading={<Tile icon={User} tone="accent" />}
        accessibilityHint={t('name.editHint')}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DisplayNameSheet displayName={user.displayName} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
