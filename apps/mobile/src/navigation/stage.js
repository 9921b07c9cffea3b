import { useSession } from '~/stores/session';

/** Which set of screens exists right now. No link or tap can reach a screen of another stage. */
export function useStage() {
  const mode = useSession((state) => state.mode);
  const signedIn = useSession((state) => Boolean(state.profile));
  if (mode === null) return 'chooseMode';
  if (mode === 'org' && !signedIn) return 'signIn';
  return 'app';
}
