import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { callsApi } from '@/api/callsApi';
import type { Voice } from '@/api/generated';
import { startPlayback, stopPlayback, usePlaybackStore } from '@/chat/voice/playback';
import {
  Column,
  Field,
  Icon,
  IconButton,
  ListPanel,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design';
import { capitalize } from '@/format';
import { useErrorToast } from '@/forms';
import { i18n } from '@/i18n';
import { useNative } from '@/native';

/** espeak-ng names its higher-pitched variants `+f1` to `+f5`. */
function getVoiceName({ id, isBuiltIn }: Voice): string {
  return isBuiltIn
    ? i18n.t(`calls:settings.builtInVoices.${id.includes('+f') ? 'high' : 'low'}`)
    : capitalize(id.replace(/[_-]+/g, ' '));
}

interface VoiceOptionsProps {
  voices: readonly Voice[];
  value: string;
  onChange: (voiceId: string) => void;
  /** The text that a sample says. */
  greeting: string;
}

export function VoiceOptions({ voices, value, onChange, greeting }: VoiceOptionsProps) {
  const { t } = useTranslation('calls');
  const { files, player } = useNative();
  const showError = useErrorToast('calls');
  const playback = usePlaybackStore(state => state.playback);

  useEffect(() => () => void stopPlayback(player), [player]);

  function playSample(voiceId: string) {
    const loadUri = async () =>
      files.resolveUri(await callsApi.downloadVoiceSample(files, voiceId, greeting));
    startPlayback(player, voiceId, loadUri, 0).catch(showError);
  }

  return (
    <Field label={t('settings.voice')}>
      <ListPanel role="radiogroup">
        {voices.map(voice => {
          const name = getVoiceName(voice);
          const isSelected = voice.id === value;
          const isPlaying = playback?.trackId === voice.id;
          return (
            <Row key={voice.id} style={styles.row}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(voice.id)}
                style={styles.option}
              >
                <Icon
                  icon={isSelected ? CircleDot : Circle}
                  color={isSelected ? 'accent' : 'textMuted'}
                />
                <Column gap="none" fill>
                  <Text weight="bold">{name}</Text>
                  <Text variant="caption" color="textMuted">
                    {t(
                      voice.isBuiltIn ? 'settings.builtInVoiceHint' : 'settings.installedVoiceHint',
                    )}
                  </Text>
                </Column>
              </Touchable>
              <IconButton
                variant="raised"
                icon={isPlaying ? Square : Play}
                label={isPlaying ? t('settings.stopSample') : t('settings.playSample', { name })}
                isBusy={isPlaying && playback.status === 'loading'}
                onPress={() => (isPlaying ? void stopPlayback(player) : playSample(voice.id))}
              />
            </Row>
          );
        })}
      </ListPanel>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
