import Download from 'lucide-react-native/icons/download';
import Forward from 'lucide-react-native/icons/forward';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet } from 'react-native';

import { useAttachmentActions, useAttachmentUri, ZoomableImage } from '@/attachments';
import {
  EmptyState,
  fixedColors,
  IconButton,
  InlineError,
  Screen,
  spacing,
  StackHeader,
  DarkTheme,
} from '@/design';
import { formatFileSize } from '@/format';
import type { ScreenProps } from '@/navigation';

/** Dark in both themes. It shows the thumbnail until the original has downloaded. */
export function ImageViewerScreen({ route, navigation }: ScreenProps<'ImageViewer'>) {
  const { t } = useTranslation(['attachments', 'design']);
  const { attachment } = route.params;
  const { forward, download, share } = useAttachmentActions();
  const originalQuery = useAttachmentUri(attachment, 'original');
  const previewQuery = useAttachmentUri(attachment, 'preview');
  const uri = originalQuery.data ?? previewQuery.data;
  const isFocused = useIsFocused();
  const retryDownload = () => void originalQuery.refetch();

  const actions = (
    <>
      <IconButton icon={Forward} label={t('forward.action')} onPress={() => forward(attachment)} />
      <IconButton icon={Download} label={t('download')} onPress={() => download(attachment)} />
      <IconButton icon={Share2} label={t('share')} onPress={() => share(attachment)} />
    </>
  );

  return (
    <DarkTheme>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        header={
          <StackHeader
            title={attachment.fileName}
            subtitle={formatFileSize(attachment.sizeBytes)}
            actions={actions}
          />
        }
      >
        {uri ? (
          <ZoomableImage
            uri={uri}
            label={attachment.fileName}
            onDismiss={() => navigation.goBack()}
          />
        ) : null}
        {originalQuery.isFetching && (
          <ActivityIndicator color={fixedColors.white} style={styles.spinner} />
        )}
        {originalQuery.isError && !uri && (
          <EmptyState
            isCompact
            icon={ImageOff}
            tone="danger"
            title={t('photoFailed')}
            message={t('design:checkConnection')}
            action={{ label: t('design:retry'), variant: 'secondary', onPress: retryDownload }}
          />
        )}
        {originalQuery.isError && uri && (
          <InlineError message={t('viewerFailed')} onRetry={retryDownload} style={styles.error} />
        )}
      </Screen>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' },
  error: { margin: spacing.lg },
});
