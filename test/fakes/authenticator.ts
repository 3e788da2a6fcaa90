export function createFakeAuthenticator() {
  const authenticator = {
    /** The result of each prompt, or a promise of it to keep the prompt open. */
    result: 'success',
    promptCount: 0,
    isRecentsPreviewHidden: false,
    async authenticate() {
      authenticator.promptCount += 1;
      return authenticator.result;
    },
    setRecentsPreviewHidden(isHidden) {
      authenticator.isRecentsPreviewHidden = isHidden;
    },
  };
  return authenticator;
}
