import { create } from 'zustand';

import { speak } from './screenReader';

/** `hosts` are the mounted ToastHosts; the last one is on top and shows the message. */
export const useToast = create(() => ({ current: null, hosts: [] }));

/** Shows a short result over whatever is on screen, and has a screen reader say it. */
export function toast(message, tone = 'neutral') {
  useToast.setState({ current: { message, tone } });
  speak(message);
}
