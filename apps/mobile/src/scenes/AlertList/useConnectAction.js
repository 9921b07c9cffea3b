import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';

import { useSession } from '~/stores/session';

/** Goes to where this user can add or mend a connection; null when they cannot. */
export function useConnectAction() {
  const navigation = useNavigation();
  const mode = useSession((state) => state.mode);
  const admin = useSession((state) => state.profile?.role === 'admin');
  const serverUrl = useSession((state) => state.serverUrl);
  if (mode === 'personal') return () => navigation.navigate('Connections');
  if (mode === 'org' && admin) return () => openURL(`${serverUrl}/portal/#/connections`);
  return null;
}
