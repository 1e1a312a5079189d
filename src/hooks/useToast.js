import { createContext, useContext } from "react";

export const ToastContext = createContext(null);
export const SetToastContext = createContext(null);

/**
 * Returns showToast({ message, detail?, actionLabel?, onAction? }). The toast stays for
 * 5 s on whichever screen has focus; showToast(null) hides it.
 */
export const useToast = () => useContext(SetToastContext);
