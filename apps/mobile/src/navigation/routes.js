import { AlertList } from '~/scenes/AlertList';

/**
 * Screens over the tabs, or in place of them. `stages` says when each exists (see stage.js); a
 * stage without tabs opens on its first screen. `path` makes a screen reachable by link.
 */
export const STACK = [];

/** `when({mode, role})` hides a tab; `useBadge` is a hook that gives its count. */
export const TABS = [
  {
    name: 'AlertList',
    component: AlertList,
    title: 'list:title',
    icon: 'shield-alert',
    path: 'alerts',
  },
];
