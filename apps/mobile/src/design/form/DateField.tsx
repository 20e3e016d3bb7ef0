import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatClockTime,
  formatDateTime,
  formatDay,
  formatIsoDate,
  formatWithPattern,
  toZonedDate,
  useTimeZone,
} from '@/format';
import { useNative, type DateTimePickerProps } from '@/native';

import { useTheme } from '../ThemeProvider';
import { PickerField, type FieldProps } from './Field';

interface DateCodec {
  parse: (value: string, timeZone: string) => Date;
  serialize: (date: Date, timeZone: string) => string;
  format: (value: string, timeZone: string) => string;
}

const CODECS: Record<DateTimePickerProps['mode'], DateCodec> = {
  date: { parse: toZonedDate, serialize: formatIsoDate, format: formatDay },
  time: {
    parse: (value, timeZone) =>
      toZonedDate(`${formatIsoDate(Date.now(), timeZone)}T${value}`, timeZone),
    serialize: (date, timeZone) => formatWithPattern(date, 'HH:mm', timeZone),
    format: formatClockTime,
  },
  datetime: { parse: toZonedDate, serialize: date => date.toISOString(), format: formatDateTime },
};

type PickerOptions = Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate' | 'minuteInterval'
>;

interface DatePickerProps extends PickerOptions {
  isOpen: boolean;
  onClose: () => void;
  /** `yyyy-MM-dd`, `HH:mm` or an ISO instant, according to `mode`. */
  value: string | null;
  onChange: (value: string) => void;
}

/** The platform's picker, in the workspace's time zone. */
export function DatePicker({ isOpen, onClose, value, onChange, ...options }: DatePickerProps) {
  const { t } = useTranslation('design');
  const { DateTimePicker } = useNative();
  const { isDark } = useTheme();
  const timeZone = useTimeZone();
  const codec = CODECS[options.mode];
  const [defaultDate] = useState(() => new Date());
  return (
    <DateTimePicker
      {...options}
      isVisible={isOpen}
      value={
        value
          ? new Date(codec.parse(value, timeZone).getTime())
          : (options.minimumDate ?? defaultDate)
      }
      timeZone={timeZone}
      isDark={isDark}
      confirmLabel={t('done')}
      cancelLabel={t('cancel')}
      onCancel={onClose}
      onConfirm={date => {
        onClose();
        onChange(codec.serialize(date, timeZone));
      }}
    />
  );
}

export interface DateFieldProps extends FieldProps, PickerOptions {
  /** `yyyy-MM-dd`, `HH:mm` or an ISO instant, according to `mode`. */
  value: string | null;
  onChange: (value: string | null) => void;
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  isClearable,
  mode,
  minimumDate,
  maximumDate,
  minuteInterval,
  ...fieldProps
}: DateFieldProps) {
  const timeZone = useTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={value ? CODECS[mode].format(value, timeZone) : undefined}
        icon={mode === 'time' ? Clock : Calendar}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <DatePicker
        {...{ isOpen, value, onChange, mode, minimumDate, maximumDate, minuteInterval }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
