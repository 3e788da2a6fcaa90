import type { Share } from '../system';
import { openShareSheet } from './shareSheet';

export const nativeShare: Share = {
  async shareText(text) {
    await openShareSheet({ message: text });
  },
};
