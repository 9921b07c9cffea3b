import { create } from 'zustand';

/** The session's vendor connections and their health. It never holds a key. */
export const useConnections = create(() => ({ connections: [] }));

export function showConnections(connections) {
  const shown = useConnections.getState().connections;
  if (JSON.stringify(shown) !== JSON.stringify(connections)) {
    useConnections.setState({ connections });
  }
}
