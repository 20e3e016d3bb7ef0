import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import type { Attachment } from '@/api/generated';
import { fixedColors, Icon, radius, spacing, Text, Touchable, useTheme } from '@/design';
import { formatDuration } from '@/format';
import type { LocalFile } from '@/native';

import { useAttachmentUri, useLocalFileUri } from './localUris';
import { useAttachmentActions, useDownloadProgress } from './useAttachmentActions';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

interface ThumbnailProps {
  attachment: Attachment;
  onLongPress: () => void;
}

/** An image, sticker or video at its parent's width. Its height is known before it loads. */
export function Thumbnail({ attachment, onLongPress }: ThumbnailProps) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const { open } = useAttachmentActions();
  const uriQuery = useAttachmentUri(attachment, 'preview');
  const isDownloading = useDownloadProgress(attachment.id) !== undefined;
  const { kind, width, height, durationSec } = attachment;
  const naturalRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
  const frame = {
    aspectRatio: Math.min(Math.max(naturalRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO),
    backgroundColor: kind === 'sticker' && uriQuery.data ? undefined : colors.background,
  };

  function openAttachment() {
    if (uriQuery.isError) {
      void uriQuery.refetch();
    } else if (kind !== 'sticker') {
      open(attachment);
    }
  }

  return (
    <Touchable
      aria-label={t(`kinds.${kind}`)}
      onPress={openAttachment}
      onLongPress={onLongPress}
      style={[styles.frame, frame]}
    >
      {uriQuery.data ? (
        <Image
          source={{ uri: uriQuery.data }}
          resizeMode={kind === 'sticker' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        kind !== 'video' && <Icon icon={ImageIcon} size={28} color="textMuted" />
      )}
      {uriQuery.isError && (
        <Text variant="caption" color="textMuted">
          {t('tapToLoad')}
        </Text>
      )}
      {kind === 'video' && (
        <View style={styles.playButton}>
          {isDownloading ? (
            <ActivityIndicator color={fixedColors.white} />
          ) : (
            <Play size={22} color={fixedColors.white} fill={fixedColors.white} />
          )}
        </View>
      )}
      {durationSec ? (
        <Text variant="caption" weight="bold" style={styles.duration}>
          {formatDuration(durationSec)}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface LocalThumbnailProps {
  file: LocalFile;
}

export function LocalThumbnail({ file }: LocalThumbnailProps) {
  const { colors } = useTheme();
  const uri = useLocalFileUri(file);
  return (
    <View
      accessible
      role="img"
      aria-label={file.name}
      style={[
        styles.frame,
        { aspectRatio: DEFAULT_ASPECT_RATIO, backgroundColor: colors.background },
      ]}
    >
      {uri ? <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  playButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: fixedColors.scrim,
  },
  duration: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: 6,
    color: fixedColors.white,
    backgroundColor: fixedColors.scrim,
  },
});
