import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fetchEmailContent } from '@/api/emailsApi';
import type { Message } from '@/api/generated';
import { MessageText, useOpenLink } from '@/chat';
import { Banner, Button, InlineError, Text, useTheme } from '@/design';
import { useNative } from '@/native';

import { buildHtmlDocument } from './buildHtmlDocument';

interface EmailBodyProps {
  message: Message;
}

/** Shows the message's text until its HTML has loaded, and whenever that is unavailable. */
export function EmailBody({ message }: EmailBodyProps) {
  const { t } = useTranslation('email');
  const { colors } = useTheme();
  const { HtmlView } = useNative();
  const openLink = useOpenLink();
  const [allowsRemoteImages, setAllowsRemoteImages] = useState(false);
  const [isQuoteShown, setIsQuoteShown] = useState(false);
  const query = useQuery({
    queryKey: ['emailContent', message.id, allowsRemoteImages],
    queryFn: () => fetchEmailContent(message.id, allowsRemoteImages),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // Embedded images would push the lists out of the offline cache.
    meta: { persist: !message.attachments.some(({ contentId }) => contentId !== null) },
  });
  const content = query.data;

  function renderHtml(html: string, hasOwnColors: boolean) {
    return (
      <HtmlView
        html={buildHtmlDocument({ html, hasOwnColors, allowsRemoteImages, colors })}
        accessibilityLabel={t('thread.body')}
        onOpenLink={openLink}
      />
    );
  }

  return (
    <>
      {query.isError && (
        <InlineError message={t('thread.formatError')} onRetry={() => void query.refetch()} />
      )}
      {content?.hasRemoteImages && !allowsRemoteImages && (
        <Banner
          tone="neutral"
          icon={ImageOff}
          message={t('thread.imagesBlocked')}
          action={{ label: t('thread.showImages'), onPress: () => setAllowsRemoteImages(true) }}
        />
      )}
      {content?.html
        ? renderHtml(content.html, content.hasOwnColors)
        : message.body !== '' && (
            <Text variant="message" selectable>
              <MessageText text={message.body} hasMarkup={false} />
            </Text>
          )}
      {content?.quotedHtml || content?.quotedText ? (
        <Button
          variant="muted"
          icon={Ellipsis}
          label={t(isQuoteShown ? 'thread.hideQuoted' : 'thread.showQuoted')}
          onPress={() => setIsQuoteShown(!isQuoteShown)}
          style={styles.quoteToggle}
        />
      ) : null}
      {isQuoteShown && content?.quotedHtml ? renderHtml(content.quotedHtml, true) : null}
      {isQuoteShown && content?.quotedText ? (
        <Text color="textMuted" selectable>
          {content.quotedText}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  quoteToggle: { alignSelf: 'flex-start', marginVertical: -8 },
});
