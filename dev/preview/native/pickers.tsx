import { tz } from '@date-fns/tz';
import { format, parse } from 'date-fns';
import { useState, type CSSProperties } from 'react';
import { Modal } from 'react-native';

import type { DateTimePickerProps, SelectPickerProps } from '@/native';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', label: 'Fecha' },
  time: { type: 'time', pattern: 'HH:mm', label: 'Hora' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", label: 'Fecha y hora' },
};

function DateTimeForm(props: DateTimePickerProps) {
  const { type, pattern, label } = INPUTS[props.mode];
  const context = { in: props.timeZone ? tz(props.timeZone) : undefined };
  const formatDate = (date?: Date) => date && format(date, pattern, context);
  const [text, setText] = useState(format(props.value, pattern, context));

  function confirmValue() {
    // Like the phone's picker, date mode keeps the time of day of `value`.
    const [fullText, fullPattern] =
      props.mode === 'date'
        ? [`${text}T${format(props.value, 'HH:mm', context)}`, INPUTS.datetime.pattern]
        : [text, pattern];
    props.onConfirm(new Date(parse(fullText, fullPattern, props.value, context).getTime()));
  }

  return (
    <form
      action={confirmValue}
      style={{ ...styles.form, colorScheme: props.isDark ? 'dark' : 'light' }}
    >
      <input
        required
        type={type}
        aria-label={label}
        data-testid="date-time-input"
        value={text}
        min={formatDate(props.minimumDate)}
        max={formatDate(props.maximumDate)}
        onChange={event => setText(event.target.value)}
        style={styles.control}
      />
      <button type="submit" data-testid="date-time-confirm" style={styles.control}>
        {props.confirmLabel}
      </button>
      <button type="button" onClick={() => props.onCancel()} style={styles.control}>
        {props.cancelLabel}
      </button>
    </form>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  if (!props.isVisible) return null;
  return (
    <Modal transparent onRequestClose={() => props.onCancel()}>
      <div style={styles.backdrop}>
        <DateTimeForm {...props} />
      </div>
    </Modal>
  );
}

export function SelectPicker(props: SelectPickerProps) {
  return (
    <select
      aria-label={props.accessibilityLabel}
      value={props.value}
      onChange={event => props.onChange(event.target.value)}
      style={{ ...styles.select, color: props.textColor, background: props.backgroundColor }}
    >
      {props.options.map(option => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}

const font = '16px Inter-Medium, sans-serif';

const styles = {
  backdrop: { flex: 1, display: 'grid', alignContent: 'end', background: 'rgb(0 0 0 / 50%)' },
  form: { display: 'grid', gap: 8, margin: 8, padding: 16, borderRadius: 14, background: 'Canvas' },
  control: { minHeight: 44, font },
  select: { width: '100%', minHeight: 48, padding: '0 12px', border: 0, borderRadius: 12, font },
} satisfies Record<string, CSSProperties>;
