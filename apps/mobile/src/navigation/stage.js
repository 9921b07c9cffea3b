import { useSubscription } from '~/billing';
import { useSession } from '~/stores/session';

/** Which set of screens exists right now. No link or tap can reach a screen of another stage. */
export function useStage() {
  const mode = useSession((state) => state.mode);
  const signedIn = useSession((state) => Boolean(state.profile));
  const subscription = useSubscription();
  if (mode === null) return 'chooseMode';
  if (mode === 'org' && !signedIn) return 'signIn';
  if (mode === 'personal' && !subscription) return 'trialStart';
  if (mode === 'personal' && subscription.state === 'expired') return 'paywall';
  return 'app';
}
