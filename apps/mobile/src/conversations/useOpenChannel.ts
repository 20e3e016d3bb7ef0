import type { Channel } from '@/api/generated';
import { useAppNavigation } from '@/navigation';

/** Returns the function that opens the owner's settings of a channel. */
export function useOpenChannel(): (kind: Channel['kind']) => void {
  const navigation = useAppNavigation();
  return kind => {
    if (kind === 'email') {
      navigation.navigate('EmailChannel');
    } else if (kind === 'phone') {
      navigation.navigate('CallSettings');
    } else {
      navigation.navigate('ChannelDetail', { kind });
    }
  };
}
