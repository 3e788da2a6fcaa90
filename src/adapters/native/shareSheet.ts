import type NativeShare from 'react-native-share';
import type { ShareOptions } from 'react-native-share';

/** Resolves with whether the user selected a target. */
export async function openShareSheet(options: ShareOptions): Promise<boolean> {
  // Metro defers only named imports. A default import would load the native module at launch.
  const { open }: typeof NativeShare = require('react-native-share').default;
  const { success } = await open({ ...options, failOnCancel: false });
  return success;
}
