import { setStringAsync } from 'expo-clipboard';

import { i18n } from '~/i18n';

import { toast } from './toast';

/** Copies the text exactly as the vendor gave it, so that it can be searched for elsewhere. */
export async function copyText(text) {
  const copied = await setStringAsync(text).catch(() => false);
  toast(i18n.t(copied ? 'detail:copied' : 'detail:notCopied'), copied ? 'neutral' : 'danger');
}
