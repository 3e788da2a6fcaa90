import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/forms/FieldError';
import { Button } from '../../components/ui/Button';
import { useAuthenticate } from '../../hooks/useAuthenticate';
import { useIsForeground } from '../../hooks/useIsForeground';
import { LockCover } from './components/LockCover';

export function LockScreen({ onNoScreenLock }: { onNoScreenLock(): void }): ReactElement {
  const { t } = useTranslation();
  const authenticate = useAuthenticate();
  const isForeground = useIsForeground();
  const hasPromptedRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function handleUnlock(): Promise<void> {
    const result = await authenticate(t('lock.unlockPrompt'));
    setHasFailed(result === 'failed');
    if (result === 'noScreenLock') {
      onNoScreenLock();
    }
  }

  // Only the first prompt is automatic: closing a prompt makes the app active again, which would loop.
  const promptOnce = useEffectEvent(() => {
    if (!hasPromptedRef.current) {
      hasPromptedRef.current = true;
      Keyboard.dismiss();
      handleUnlock();
    }
  });

  useEffect(() => {
    if (isForeground) {
      promptOnce();
    }
  }, [isForeground]);

  return (
    <LockCover
      message={t('lock.message')}
      footer={
        <>
          <View style={styles.error}>
            <FieldError message={hasFailed ? t('lock.failed') : undefined} color="onHeaderError" />
          </View>
          <Button
            variant="onHeader"
            icon="finger-print"
            label={t('lock.unlock')}
            onPress={handleUnlock}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center' },
});
