import { tz, TZDate } from '@date-fns/tz';
import { Picker } from '@react-native-picker/picker';
import { transpose } from 'date-fns';
import { useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps, SelectPickerProps } from '../components';

/** Returns a date whose fields in the device's zone equal those of `date` in `timeZone`. */
function shiftToDeviceZone(date: Date, timeZone: string | undefined): Date {
  return timeZone ? transpose(new TZDate(date, timeZone), Date) : date;
}

function shiftFromDeviceZone(date: Date, timeZone: string | undefined): Date {
  return timeZone ? new Date(transpose(date, tz(timeZone)).getTime()) : date;
}

/**
 * Dates are shifted instead of passing `timeZoneName`, because on Android the library joins the
 * date and the time of `datetime` mode in the device's zone.
 */
export function DateTimePicker(props: DateTimePickerProps) {
  const { timeZone, minimumDate, maximumDate } = props;
  // A new date would reset Android's open dialog, so `value` is followed only while it is closed.
  const [initialValue, setInitialValue] = useState(props.value);
  if (!props.isVisible && initialValue.getTime() !== props.value.getTime()) {
    setInitialValue(props.value);
  }

  return (
    <DateTimePickerModal
      isVisible={props.isVisible}
      mode={props.mode}
      date={shiftToDeviceZone(initialValue, timeZone)}
      minimumDate={minimumDate && shiftToDeviceZone(minimumDate, timeZone)}
      maximumDate={maximumDate && shiftToDeviceZone(maximumDate, timeZone)}
      minuteInterval={props.minuteInterval}
      locale="es-CO"
      isDarkModeEnabled={props.isDark}
      themeVariant={props.isDark ? 'dark' : 'light'}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onConfirm={picked => props.onConfirm(shiftFromDeviceZone(picked, timeZone))}
      onCancel={() => props.onCancel()}
    />
  );
}

export function SelectPicker(props: SelectPickerProps) {
  const colors = { color: props.textColor, backgroundColor: props.backgroundColor };
  return (
    <Picker
      accessibilityLabel={props.accessibilityLabel}
      mode="dropdown"
      selectedValue={props.value}
      onValueChange={value => props.onChange(value)}
      dropdownIconColor={props.textColor}
      style={colors}
      itemStyle={colors}
    >
      {props.options.map(({ value, label }) => (
        <Picker.Item key={value} value={value} label={label} style={colors} />
      ))}
    </Picker>
  );
}
