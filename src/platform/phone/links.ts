import { Linking } from 'react-native';

import type { Links } from '../links';

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
