import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { channelColors, fixedColors, radius } from '../tokens';
import { glyphPaths } from './glyphPaths';

export type ChannelIconKind = keyof typeof channelColors;

interface ChannelIconProps {
  kind: ChannelIconKind;
  size?: number;
  /** The accessibility label, where no text beside the icon names the channel. */
  label?: string;
}

/** The channel's glyph in white on a disc of its brand colour. */
export function ChannelIcon({ kind, size = 28, label }: ChannelIconProps) {
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.disc, { width: size, height: size, backgroundColor: channelColors[kind] }]}
    >
      <ChannelGlyph kind={kind} size={Math.round(size * 0.6)} color={fixedColors.white} />
    </View>
  );
}

interface ChannelGlyphProps {
  kind: ChannelIconKind;
  size: number;
  color: string;
}

function ChannelGlyph({ kind, size, color }: ChannelGlyphProps) {
  if (kind === 'email') {
    return <Mail size={size} color={color} />;
  }
  if (kind === 'phone') {
    return <Phone size={size} color={color} />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={glyphPaths[kind]} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
