import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { z } from 'zod';

import type { AuthorizationWebViewProps, HtmlViewProps } from '../components';

// With a narrower list, the library hands other URLs to the system before the app can refuse them.
const ALL_ORIGINS = ['*'];

// An injected script is exempt from the document's Content-Security-Policy. It handles link taps
// itself because Android allows a navigation that the app does not refuse within 250 ms.
const HTML_VIEW_SCRIPT = `
  const post = message => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const root = document.documentElement;
  new ResizeObserver(() => post({ height: root.offsetHeight })).observe(root);
  root.addEventListener('click', event => {
    event.preventDefault();
    const link = event.target.closest('a');
    if (link && link.href) post({ url: link.href });
  });
  true;
`;

const htmlViewMessageSchema = z.union([
  z.object({ height: z.number() }),
  z.object({ url: z.string() }),
]);

export function AuthorizationWebView(props: AuthorizationWebViewProps) {
  function shouldLoad({ url }: { url: string }): boolean {
    if (url.startsWith(props.redirectPrefix)) {
      props.onRedirect(url);
      return false;
    }
    return /^(https?|about):/.test(url);
  }

  return (
    <WebView
      accessibilityLabel={props.accessibilityLabel}
      source={{ uri: props.url }}
      // The provider's session must not outlive the flow on a phone that staff share.
      incognito
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldLoad}
      onLoadEnd={() => props.onLoadEnd?.()}
      onError={() => props.onError?.()}
      // Replaces the library's English error page; the caller shows its own state.
      renderError={() => <View />}
    />
  );
}

export function HtmlView({ html, onOpenLink, accessibilityLabel }: HtmlViewProps) {
  // A WebView with no height does not lay out its document.
  const [height, setHeight] = useState(1);

  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    const message = htmlViewMessageSchema.parse(JSON.parse(nativeEvent.data));
    if ('url' in message) onOpenLink(message.url);
    else setHeight(Math.max(message.height, 1));
  }

  return (
    <View style={{ height }}>
      <WebView
        accessibilityLabel={accessibilityLabel}
        source={{ html }}
        originWhitelist={ALL_ORIGINS}
        injectedJavaScript={HTML_VIEW_SCRIPT}
        onMessage={handleMessage}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        bounces={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        style={styles.transparent}
      />
    </View>
  );
}

const styles = StyleSheet.create({ transparent: { backgroundColor: 'transparent' } });
