export const lock = {
  title: 'App lock',
  subtitle: 'At launch and after a minute away',
  message: 'Locked to keep your things private',
  unlock: 'Unlock',
  continue: 'Continue',
  unlockPrompt: 'Unlock Bekal',
  enablePrompt: 'Turn on app lock',
  disablePrompt: 'Turn off app lock',
  usePasscode: 'Use passcode',
  failed: 'Couldn’t confirm it’s you. Try again.',
  screenLockRequired: 'Set a screen lock in your phone’s settings first.',
  screenLockRemoved:
    'Your phone no longer has a screen lock, so Bekal can’t check that it’s you. Set one in your phone’s settings to protect Bekal again.',
};
