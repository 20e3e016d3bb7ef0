import Bot from 'lucide-react-native/icons/bot';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Message } from '@/api/generated';
import { Avatar, IconTile } from '@/design';

interface SenderAvatarProps {
  author: Message['author'];
  name: string;
  size: number;
}

export function SenderAvatar({ author, name, size }: SenderAvatarProps) {
  switch (author) {
    case 'ai':
      return <IconTile icon={Sparkles} tone="assistant" size={size} />;
    case 'bot':
      return <IconTile icon={Bot} size={size} />;
    case 'campaign':
      return <IconTile icon={Megaphone} size={size} />;
    default:
      return <Avatar name={name} size={size} />;
  }
}
