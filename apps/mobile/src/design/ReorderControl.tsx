import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { useNative } from '@/native';

import { IconButton } from './IconButton';
import { Row } from './Stack';

interface ReorderControlProps {
  /** Names the item in the buttons' accessibility labels. */
  name: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function ReorderControl({ name, index, itemCount, onMove }: ReorderControlProps) {
  const { t } = useTranslation('design');
  const { haptics } = useNative();

  function moveTo(toIndex: number) {
    haptics.trigger('selection');
    onMove(index, toIndex);
  }

  return (
    <Row gap="none">
      <IconButton
        icon={ChevronUp}
        color="textMuted"
        label={t('moveUp', { name })}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon={ChevronDown}
        color="textMuted"
        label={t('moveDown', { name })}
        disabled={index === itemCount - 1}
        onPress={() => moveTo(index + 1)}
      />
    </Row>
  );
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
