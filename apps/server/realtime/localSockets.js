/** The sockets of this process that are in a room. */
export const socketsIn = ({ sockets: namespace }, room) =>
  [...(namespace.adapter.rooms.get(room) ?? [])].flatMap((id) => namespace.sockets.get(id) ?? []);
