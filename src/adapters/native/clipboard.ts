import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../system';

export const nativeClipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: text => NativeClipboard.setString(text),
};
