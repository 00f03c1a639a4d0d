import {View} from 'react-native';

/** Exposes its props: pick a time with `fireEvent(picker, 'change', time)`. */
export default function FakeTimePicker(props) {
  return <View testID="fakeTimePicker" {...props} />;
}
