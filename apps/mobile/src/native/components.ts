import type { ComponentType } from 'react';

export interface AuthorizationWebViewProps {
  url: string;
  /** A navigation to a URL with this prefix (`alaorden://`) is stopped and passed to `onRedirect`. */
  redirectPrefix: string;
  onRedirect: (url: string) => void;
  onLoadEnd?: () => void;
  onError?: () => void;
  accessibilityLabel: string;
}

export interface HtmlViewProps {
  /**
   * A whole document whose Content-Security-Policy forbids scripts. The view is transparent, takes
   * the content's height and never navigates: each link goes to `onOpenLink`.
   */
  html: string;
  onOpenLink: (url: string) => void;
  accessibilityLabel: string;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** IANA name of the zone in which `value` is shown and edited. Defaults to the device's. */
  timeZone?: string;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval?: 1 | 5 | 10 | 15 | 30;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface SelectPickerOption {
  value: string;
  label: string;
}

/** The platform's picker: a wheel on iOS, a drop-down on Android. */
export interface SelectPickerProps {
  options: readonly SelectPickerOption[];
  value: string;
  onChange: (value: string) => void;
  textColor: string;
  backgroundColor: string;
  accessibilityLabel: string;
}

export interface NativeComponents {
  /** Fills its parent. */
  AuthorizationWebView: ComponentType<AuthorizationWebViewProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SelectPicker: ComponentType<SelectPickerProps>;
}
