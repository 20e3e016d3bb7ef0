import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, IconButton, PanelSkeleton, Screen, spacing, StackHeader } from '@/design';
import { useNative } from '@/native';
import type { Authorization } from './useAuthorization';

interface AuthorizationPageProps {
  channelName: string;
  url: string;
  authorization: Authorization;
}

/** The provider's authorisation in a webview. Going back cancels it. */
export function AuthorizationPage({ channelName, url, authorization }: AuthorizationPageProps) {
  const { t } = useTranslation('channels');
  const { AuthorizationWebView } = useNative();
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const title = t('authorization.title', { channel: channelName });
  const browserAction = {
    label: t('authorization.openInBrowser'),
    onPress: () => authorization.openInBrowser(url),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          onBack={authorization.cancel}
          actions={<IconButton icon={ExternalLink} {...browserAction} />}
        />
      }
    >
      {hasFailed && (
        <Banner
          tone="warning"
          message={t('authorization.loadFailed')}
          action={browserAction}
          style={styles.banner}
        />
      )}
      {isLoading && !hasFailed && <PanelSkeleton heights={[96, 48, 48]} />}
      <AuthorizationWebView
        url={url}
        redirectPrefix="alaorden://"
        accessibilityLabel={title}
        onRedirect={authorization.checkOutcome}
        onLoadEnd={() => setIsLoading(false)}
        onError={() => setHasFailed(true)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.lg },
});
