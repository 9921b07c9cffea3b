import { useGetList } from 'react-admin';

const NOBODY = [];

/** The organisation's members as react-admin choices. */
export function useMembers() {
  const { data = NOBODY } = useGetList('members');
  return data.map(({ id, displayName, email }) => ({
    id,
    displayName,
    name: `${displayName} (${email})`,
  }));
}
