import { View } from 'react-native';

import type { NativeComponents } from '@/native';

/**
 * Each fake is a View that carries its props, so a test finds it by test ID and fires its events:
 * `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`.
 */
export const fakeComponents: NativeComponents = {
  AuthorizationWebView: props => <View testID="authorization-web-view" {...props} />,
  HtmlView: props => <View testID="html-view" {...props} />,
  DateTimePicker: props => {
    const viewProps = { testID: 'date-time-picker', ...props };
    return props.isVisible ? <View {...viewProps} /> : null;
  },
  SelectPicker: props => <View testID="select-picker" {...props} />,
};
