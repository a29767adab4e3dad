import { createContext, useEffect, useState, type PropsWithChildren } from "react";

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastMessage {
  text: string;
  action?: ToastAction;
}

interface ToastControls {
  show: (text: string, action?: ToastAction) => void;
  hide: () => void;
  /** Makes a host the one that draws toasts, until the returned function is called. */
  claim: (host: string) => () => void;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

export const ToastControlsContext = createContext<ToastControls>({
  show: () => {},
  hide: () => {},
  claim: () => () => {},
});
export const ShownToastContext = createContext<{ message?: ToastMessage; host?: string }>({});

export function ToastProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<ToastMessage>();
  const [hosts, setHosts] = useState<string[]>([]);
  const [controls] = useState<ToastControls>({
    show: (text, action) => setMessage({ text, action }),
    hide: () => setMessage(undefined),
    claim: (host) => {
      setHosts((others) => [host, ...others]);
      return () => setHosts((all) => all.filter((other) => other !== host));
    },
  });

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(controls.hide, message.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, controls]);

  return (
    <ToastControlsContext value={controls}>
      <ShownToastContext value={{ message, host: hosts[0] }}>{children}</ShownToastContext>
    </ToastControlsContext>
  );
}
