import { AlertList } from '~/scenes/AlertList';
import { ModeSelect } from '~/scenes/ModeSelect';
import { OnCall } from '~/scenes/OnCall';
import { SignIn } from '~/scenes/SignIn';

/**
 * Screens over the tabs, or in place of them. `stages` says when each exists (see stage.js); a
 * stage without tabs opens on its first screen. `path` makes a screen reachable by link.
 */
export const STACK = [
  {
    name: 'ModeSelect',
    component: ModeSelect,
    title: 'mode:title',
    stages: ['chooseMode'],
    options: { headerShown: false },
  },
  { name: 'SignIn', component: SignIn, title: 'signIn:title', stages: ['signIn'] },
];

/** `when({mode, role})` hides a tab; `useBadge` is a hook that gives its count. */
export const TABS = [
  {
    name: 'AlertList',
    component: AlertList,
    title: 'list:title',
    icon: 'shield-alert',
    path: 'alerts',
  },
  {
    name: 'OnCall',
    component: OnCall,
    title: 'onCall:title',
    icon: 'calendar-clock',
    path: 'on-call',
    when: ({ mode }) => mode === 'org',
  },
];
