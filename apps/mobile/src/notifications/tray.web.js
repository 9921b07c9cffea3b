import { showInApp } from './showInApp';

const nothing = async () => {};

/** A browser shows a page as a toast, which needs no permission and cannot be tapped. */
export const tray = {
  isBlocked: async () => false,
  askPermission: nothing,
  openSettings: nothing,
  allowQuietOverride: nothing,
  dismiss: nothing,
  dismissAll: nothing,
  onTap: nothing,
  async show(message) {
    showInApp(message);
    return true;
  },
};
