import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/format';

import { ChannelIcon, type ChannelIconKind } from './brand/ChannelIcon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { getAvatarColors, radius } from './tokens';

export interface AvatarProps {
  name: string;
  size?: number;
  channel?: ChannelIconKind;
}

export function Avatar({ name, size = 48, channel }: AvatarProps) {
  const { colors, isDark } = useTheme();
  const { background, text } = getAvatarColors(name, isDark);
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      {initials ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color: text, fontSize: Math.max(8, size * 0.35), lineHeight: size }}
        >
          {initials}
        </Text>
      ) : (
        <User size={size / 2} color={text} />
      )}
      {channel && (
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <ChannelIcon kind={channel} size={Math.round(size * 0.42)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', right: -4, bottom: -4, padding: 2, borderRadius: radius.full },
});
