import { useEffect, useEffectEvent, useState, type SyntheticEvent } from 'react';

import type { AuthorizationWebViewProps, HtmlViewProps } from '@/native';

/**
 * A page cannot observe a cross-origin frame's navigation, except as a violation of its own
 * `frame-src` policy. The report names only the scheme, so `onRedirect` gets no path or query.
 */
export function AuthorizationWebView(props: AuthorizationWebViewProps) {
  const reportViolation = useEffectEvent((event: SecurityPolicyViolationEvent) => {
    if (event.effectiveDirective === 'frame-src') props.onRedirect(props.redirectPrefix);
  });

  useEffect(() => {
    const policy = document.createElement('meta');
    policy.httpEquiv = 'Content-Security-Policy';
    policy.content = 'frame-src http: https:';
    document.head.append(policy);
    const listener = (event: SecurityPolicyViolationEvent) => reportViolation(event);
    document.addEventListener('securitypolicyviolation', listener);
    return () => document.removeEventListener('securitypolicyviolation', listener);
  }, []);

  return (
    <iframe
      title={props.accessibilityLabel}
      src={props.url}
      onLoad={() => props.onLoadEnd?.()}
      style={{ flex: 1, width: '100%', border: 0, background: 'white' }}
    />
  );
}

export function HtmlView({ html, onOpenLink, accessibilityLabel }: HtmlViewProps) {
  const [height, setHeight] = useState(0);

  function observeDocument({ currentTarget }: SyntheticEvent<HTMLIFrameElement>) {
    const root = currentTarget.contentDocument?.documentElement;
    if (!root) return;
    new ResizeObserver(() => setHeight(root.offsetHeight)).observe(root);
    root.addEventListener('click', event => {
      event.preventDefault();
      const link = (event.target as Element).closest('a');
      if (link?.href) onOpenLink(link.href);
    });
  }

  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={observeDocument}
      style={{ width: '100%', height, border: 0, colorScheme: 'normal' }}
    />
  );
}
