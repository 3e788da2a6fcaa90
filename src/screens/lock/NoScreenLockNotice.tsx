import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { LockCover } from './components/LockCover';

export function NoScreenLockNotice({ onContinue }: { onContinue(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <LockCover
      message={t('lock.screenLockRemoved')}
      footer={<Button variant="onHeader" label={t('lock.continue')} onPress={onContinue} />}
    />
  );
}
