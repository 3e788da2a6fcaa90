import NativeShare from 'react-native-share';
import type { Share } from '../system';

export const nativeShare: Share = {
  async shareText(text) {
    await NativeShare.open({ message: text, failOnCancel: false });
  },
};
