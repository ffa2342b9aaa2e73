import { View } from 'react-native';

/** These views only expose their props, so that a test fires their events and reads their state. */
export function FakeViewfinder(props) {
  return <View testID="viewfinder" {...props} />;
}

export function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
