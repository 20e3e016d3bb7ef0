import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNative } from '@/native';

import { Button } from '../Button';
import { OptionSheet, type Option, type OptionValue } from '../sheet/OptionSheet';
import { Sheet } from '../sheet/Sheet';
import { useTheme } from '../ThemeProvider';
import { PickerField, type FieldProps } from './Field';

/** More options than this open the platform's picker instead of a list. */
const MAX_LISTED_OPTION_COUNT = 12;

export interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  const sheetProps = {
    options,
    value,
    title: fieldProps.label,
    onSelect: onChange,
    onClose: () => setIsOpen(false),
  };
  const ChoiceSheet = options.length > MAX_LISTED_OPTION_COUNT ? PlatformPickerSheet : OptionSheet;
  return (
    <>
      <PickerField
        {...fieldProps}
        text={selected?.label}
        leading={selected?.leading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet isOpen {...sheetProps} />}
    </>
  );
}

interface PlatformPickerSheetProps<Value extends OptionValue> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

function PlatformPickerSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: PlatformPickerSheetProps<Value>) {
  const { t } = useTranslation('design');
  const { SelectPicker } = useNative();
  const { colors } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(
    Math.max(
      0,
      options.findIndex(option => option.value === value),
    ),
  );

  function confirmSelection() {
    const option = options[selectedIndex];
    sheetProps.onClose();
    if (option) {
      onSelect(option.value);
    }
  }

  return (
    <Sheet {...sheetProps} hasScrollingControl>
      <SelectPicker
        options={options.map(({ label }, index) => ({ label, value: String(index) }))}
        value={String(selectedIndex)}
        onChange={index => setSelectedIndex(Number(index))}
        textColor={colors.text}
        backgroundColor={colors.surface}
        accessibilityLabel={sheetProps.title}
      />
      <Button label={t('done')} onPress={confirmSelection} />
    </Sheet>
  );
}
