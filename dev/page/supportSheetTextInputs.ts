import { TextInput } from 'react-native';

/** Supplies two methods that BottomSheetTextInput calls and react-native-web lacks. */
export function supportSheetTextInputs(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus'),
  });
  // The sheet identifies a field through this method, and warns without it.
  Object.assign(HTMLInputElement.prototype, {
    getScrollableNode(this: HTMLInputElement) {
      return this;
    },
  });
}
