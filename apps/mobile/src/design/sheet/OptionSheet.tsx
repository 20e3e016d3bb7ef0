import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Sheet, type SheetProps } from './Sheet';
import { SheetRow, type SheetRowContent } from './SheetRow';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> extends SheetRowContent {
  value: Value;
}

interface OptionSheetProps<Value extends OptionValue> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice. Choosing an option closes the sheet, then calls `onSelect`. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <View role="radiogroup">
        {options.map(({ value: optionValue, ...content }) => (
          <SheetRow
            key={String(optionValue)}
            {...content}
            role="radio"
            aria-checked={optionValue === value}
            trailing={optionValue === value && <Icon icon={Check} color="accent" />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
