import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Phone from 'lucide-react-native/icons/phone';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContactCard, Location, MessageDetails, OrderItem, Referral } from '@/api/generated';
import { Avatar, Column, Divider, Icon, ListRow, Row, spacing, Text, Touchable } from '@/design';
import { formatPesos, formatPhone } from '@/format';

import { BubbleInset, BubbleLabel } from './Bubble';
import { useOpenLink } from './useOpenLink';

const EXTERNAL_LINK_ICON = <Icon icon={ExternalLink} size={16} color="textMuted" />;

function LocationCard({ location }: { location: Location }) {
  const { t } = useTranslation('chat');
  const openLink = useOpenLink();
  return (
    <BubbleInset>
      <ListRow
        icon={MapPin}
        tone="success"
        title={location.name ?? t('message.location')}
        subtitle={location.address ?? t('message.openMap')}
        trailing={EXTERNAL_LINK_ICON}
        hasChevron={false}
        onPress={() =>
          openLink(
            `https://www.google.com/maps/search/?api=1&query=${location.latitude},${location.longitude}`,
          )
        }
        style={styles.row}
      />
    </BubbleInset>
  );
}

function SharedContactCard({ card }: { card: ContactCard }) {
  const { t } = useTranslation('chat');
  const openLink = useOpenLink();
  return (
    <BubbleInset>
      <ListRow
        leading={<Avatar name={card.name} size={38} />}
        title={card.name}
        subtitle={t('message.contactCard')}
        style={styles.row}
      />
      {card.phones.map((phone, index) => (
        <Column key={index} gap="none">
          <Divider />
          <Touchable
            aria-label={t('message.callPhone', { phone })}
            onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
            style={styles.phone}
          >
            <Icon icon={Phone} size={16} color="accent" />
            <Text weight="bold" color="accent">
              {formatPhone(phone)}
            </Text>
          </Touchable>
        </Column>
      ))}
    </BubbleInset>
  );
}

function ReferralCard({ referral }: { referral: Referral }) {
  const { t } = useTranslation('chat');
  const openLink = useOpenLink();
  const { source, headline, body, url } = referral;
  const sourceText = t(`message.referrals.${source}`, {
    defaultValue: t('message.referrals.link'),
  });
  const hasLink = url?.startsWith('https://') ?? false;
  return (
    <BubbleInset>
      <Touchable
        role="link"
        disabled={!hasLink}
        onPress={() => url && openLink(url)}
        style={styles.padded}
      >
        <Row>
          <Column fill gap="none">
            <BubbleLabel icon={Megaphone} color="accent" text={sourceText} />
            {headline ? (
              <Text weight="bold" numberOfLines={2}>
                {headline}
              </Text>
            ) : null}
            {body ? (
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {body}
              </Text>
            ) : null}
          </Column>
          {hasLink && EXTERNAL_LINK_ICON}
        </Row>
      </Touchable>
    </BubbleInset>
  );
}

function OrderCard({ items }: { items: OrderItem[] }) {
  const { t } = useTranslation('chat');
  const total = items.reduce((sum, item) => sum + item.quantity * item.unitPrice, 0);
  return (
    <BubbleInset>
      <Column gap="xs" style={styles.padded}>
        <BubbleLabel icon={ShoppingBag} color="accent" text={t('message.order')} />
        {items.map((item, index) => (
          <Row key={index}>
            <Text style={styles.fill}>{`${item.quantity} × ${item.productId}`}</Text>
            <Text color="textMuted">{formatPesos(item.quantity * item.unitPrice)}</Text>
          </Row>
        ))}
        <Divider />
        <Row justify="space-between">
          <Text weight="bold">{t('message.orderTotal')}</Text>
          <Text weight="bold">{formatPesos(total)}</Text>
        </Row>
      </Column>
    </BubbleInset>
  );
}

export function hasDetailCards({
  referral,
  location,
  contactCards,
  orderItems,
}: MessageDetails): boolean {
  return Boolean(referral ?? location ?? contactCards ?? orderItems);
}

export function DetailCards({ details }: { details: MessageDetails }) {
  const { referral, location, contactCards, orderItems } = details;
  return (
    <>
      {referral && <ReferralCard referral={referral} />}
      {location && <LocationCard location={location} />}
      {contactCards?.map((card, index) => (
        <SharedContactCard key={index} card={card} />
      ))}
      {orderItems && <OrderCard items={orderItems} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.sm },
  padded: { minHeight: 44, justifyContent: 'center', padding: 10 },
  phone: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  fill: { flex: 1 },
});
