import { TextInput, View } from 'react-native';

/** Takes `YYYY-MM-DD` or `HH:mm` as text. */
export function FakeDateTimePicker({ value, onChange }) {
  return <TextInput testID="dateTimePicker" value={value} onChangeText={onChange} />;
}

/** Loads nothing; a test fires its `loadEnd` and `error` events. */
export function FakeWebView(props) {
  return <View testID="webView" {...props} />;
}
