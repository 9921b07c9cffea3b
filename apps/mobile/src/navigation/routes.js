import { AlertDetail } from '~/scenes/AlertDetail';
import { AlertList } from '~/scenes/AlertList';
import { AuditLog } from '~/scenes/AuditLog';
import { HostDetail } from '~/scenes/HostDetail';
import { ModeSelect } from '~/scenes/ModeSelect';
import { OnCall } from '~/scenes/OnCall';
import { ResourceDetail } from '~/scenes/ResourceDetail';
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
  {
    name: 'AlertDetail',
    component: AlertDetail,
    title: 'detail:title',
    stages: ['app'],
    path: 'alerts/:alertId',
  },
  {
    name: 'HostDetail',
    component: HostDetail,
    title: 'detail:host.title',
    stages: ['app'],
    path: 'hosts/:hostId',
  },
  {
    name: 'ResourceDetail',
    component: ResourceDetail,
    title: 'detail:resource.title',
    stages: ['app'],
    path: 'resources/:resourceId',
  },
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
  {
    name: 'AuditLog',
    component: AuditLog,
    title: 'audit:title',
    icon: 'clipboard-text-clock',
    path: 'audit',
    when: ({ role }) => role === 'admin',
  },
];
