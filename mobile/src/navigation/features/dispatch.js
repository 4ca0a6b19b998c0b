import DashboardScreen from '../../screens/admin/dashboard/DashboardScreen';
import EditAssignmentScreen from '../../screens/admin/editor/EditAssignmentScreen';
import NewAssignmentScreen from '../../screens/admin/editor/NewAssignmentScreen';
import AdminJob from '../../screens/admin/jobs/AdminJob';
import AssignmentsScreen from '../../screens/admin/jobs/AssignmentsScreen';
import MatchScreen from '../../screens/admin/match/MatchScreen';
import ProviderProfile from '../../screens/admin/providers/ProviderProfile';
import ProvidersScreen from '../../screens/admin/providers/ProvidersScreen';
import MyScheduleScreen, { useOpenOfferCount } from '../../screens/provider/jobs/MyScheduleScreen';
import ProviderJob from '../../screens/provider/jobs/ProviderJob';

// These also stand beside their lists, so they take props rather than a route.
const asScreen = (Detail) =>
  function DetailScreen({ route }) {
    return <Detail {...route.params} />;
  };

const job = { name: 'Assignment', path: 'job/:id', title: 'Assignment', opens: 'assignment' };

const adminScreens = [
  {
    name: 'Dashboard',
    path: 'dashboard',
    title: 'Dashboard',
    component: DashboardScreen,
    tab: { emoji: '🏠', order: 10, onPhone: true },
  },
  {
    name: 'Assignments',
    path: 'assignments',
    title: 'Assignments',
    component: AssignmentsScreen,
    tab: { emoji: '📋', order: 20, onPhone: true },
  },
  {
    name: 'Providers',
    path: 'providers',
    title: 'Providers',
    component: ProvidersScreen,
    tab: { emoji: '👥', order: 30, onPhone: true },
  },
  { ...job, component: asScreen(AdminJob) },
  {
    name: 'AssignmentEditor',
    path: 'new-job',
    title: 'New assignment',
    component: NewAssignmentScreen,
  },
  {
    name: 'EditAssignment',
    path: 'job/:id/edit',
    title: 'Edit assignment',
    component: EditAssignmentScreen,
  },
  { name: 'Match', path: 'job/:id/match', title: 'Match', component: MatchScreen },
  {
    name: 'Provider',
    path: 'provider/:id',
    title: 'Provider',
    opens: 'provider',
    component: asScreen(ProviderProfile),
  },
];

const providerScreens = [
  {
    name: 'MySchedule',
    path: 'schedule',
    title: 'My schedule',
    component: MyScheduleScreen,
    tab: { emoji: '📅', label: 'Schedule', order: 10, onPhone: true, useBadge: useOpenOfferCount },
  },
  { ...job, component: asScreen(ProviderJob) },
];

export default {
  screens: [
    ...adminScreens.map((screen) => ({ ...screen, role: 'admin' })),
    ...providerScreens.map((screen) => ({ ...screen, role: 'provider' })),
  ],
};
