import {createContext, useContext} from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, action)`; `action` is an optional `{label, onPress}`. */
export function useToast() {
  return useContext(ToastContext);
}
