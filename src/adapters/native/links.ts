import { Linking } from 'react-native';
import type { Links } from '../system';

export const nativeLinks: Links = {
  openUrl: url => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
