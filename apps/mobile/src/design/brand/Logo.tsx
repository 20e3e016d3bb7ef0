import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 64 }: LogoProps) {
  const { colors } = useTheme();
  const bubble = {
    width: size,
    height: size,
    borderRadius: size * 0.31,
    borderBottomLeftRadius: size * 0.09,
    backgroundColor: colors.accent,
  };
  return (
    <View aria-hidden style={[styles.logo, bubble]}>
      <Text
        variant="title"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.48, lineHeight: size * 0.7 }}
      >
        ¡a!
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
});
