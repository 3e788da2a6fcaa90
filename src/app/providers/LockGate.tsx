import {
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { AuthenticateContext, type Authenticate } from '../../hooks/useAuthenticate';
import { IsLockedContext } from '../../hooks/useIsLocked';
import { LockCover } from '../../screens/lock/components/LockCover';
import { LockScreen } from '../../screens/lock/LockScreen';
import { NoScreenLockNotice } from '../../screens/lock/NoScreenLockNotice';
import { createAppLock } from '../../services/appLock';
import { useSettings } from '../../state/hooks';

/** Covers its children while the app is locked. They stay mounted, so that a form survives. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { lockEnabled } = useSettings();
  const [appLock] = useState(() => createAppLock(adapters));
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  const status = useSyncExternalStore(appLock.subscribe, () =>
    lockEnabled ? appLock.getStatus() : 'unlocked',
  );
  const isHidden = status !== 'unlocked' || isNoticeVisible;

  useEffect(() => adapters.lifecycle.subscribe(appLock.handleLifecycleChange), [adapters, appLock]);
  useEffect(() => {
    adapters.authenticator.setRecentsPreviewHidden(lockEnabled);
  }, [adapters, lockEnabled]);

  const authenticate = useCallback<Authenticate>(
    message =>
      appLock.authenticate({
        message,
        cancelLabel: t('common.cancel'),
        passcodeLabel: t('lock.usePasscode'),
      }),
    [appLock, t],
  );

  return (
    <AuthenticateContext value={authenticate}>
      <IsLockedContext value={isHidden}>
        <View
          aria-hidden={isHidden}
          collapsable={false}
          style={[styles.content, isHidden && styles.hidden]}
        >
          {children}
        </View>
      </IsLockedContext>
      {status === 'covered' && <LockCover message={t('lock.message')} />}
      {status === 'locked' && <LockScreen onNoScreenLock={() => setIsNoticeVisible(true)} />}
      {status === 'unlocked' && isNoticeVisible && (
        <NoScreenLockNotice onContinue={() => setIsNoticeVisible(false)} />
      )}
    </AuthenticateContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
