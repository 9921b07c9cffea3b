import { AlertDetail } from '~/scenes/AlertDetail';
import { AlertList } from '~/scenes/AlertList';
import { AuditLog } from '~/scenes/AuditLog';
import { ConnectionForm } from '~/scenes/ConnectionForm';
import { Connections } from '~/scenes/Connections';
import { HostDetail } from '~/scenes/HostDetail';
import { Inbox } from '~/scenes/Inbox';
import { ModeSelect } from '~/scenes/ModeSelect';
import { OnCall } from '~/scenes/OnCall';
import { Paywall } from '~/scenes/Paywall';
import { ResourceDetail } from '~/scenes/ResourceDetail';
import { Settings } from '~/scenes/Settings';
import { SignIn } from '~/scenes/SignIn';
import { Subscription } from '~/scenes/Subscription';
import { TrialStart } from '~/scenes/TrialStart';
import { useUnreadCount } from '~/stores/inbox';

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
  { name: 'TrialStart', component: TrialStart, title: 'personal:title', stages: ['trialStart'] },
  { name: 'Paywall', component: Paywall, title: 'personal:title', stages: ['paywall'] },
  { name: 'Settings', component: Settings, title: 'settings:title', stages: ['paywall'] },
  {
    name: 'Subscription',
    component: Subscription,
    title: 'personal:subscription.title',
    stages: ['app', 'paywall'],
  },
  {
    name: 'ConnectionForm',
    component: ConnectionForm,
    title: 'personal:form.title',
    stages: ['app'],
  },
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
    name: 'Inbox',
    component: Inbox,
    title: 'notifications:inbox.title',
    icon: 'bell',
    path: 'inbox',
    useBadge: useUnreadCount,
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
    name: 'Connections',
    component: Connections,
    title: 'personal:connections.title',
    icon: 'power-plug',
    path: 'connections',
    when: ({ mode }) => mode === 'personal',
  },
  {
    name: 'AuditLog',
    component: AuditLog,
    title: 'audit:title',
    icon: 'clipboard-text-clock',
    path: 'audit',
    when: ({ role }) => role === 'admin',
  },
  { name: 'Settings', component: Settings, title: 'settings:title', icon: 'cog', path: 'settings' },
];
