import { useNeededCount, usePendingCount } from '../../hooks/useCompliance';
import ComplianceScreen from '../../screens/admin/credentials/ComplianceScreen';
import { ClientComplianceCard, RulesLink } from '../../screens/admin/credentials/CredentialLinks';
import { CredentialReviewScreen } from '../../screens/admin/credentials/CredentialReview';
import CredentialsScreen from '../../screens/admin/credentials/CredentialsScreen';
import { CredentialTiles, ExpiryAlerts } from '../../screens/admin/credentials/DashboardParts';
import JobCoverCard from '../../screens/admin/credentials/JobCoverCard';
import ProviderCredentialsCard from '../../screens/admin/credentials/ProviderCredentialsCard';
import ReportScreen from '../../screens/admin/credentials/ReportScreen';
import RulesScreen from '../../screens/admin/credentials/RulesScreen';
import CredentialEditorScreen from '../../screens/provider/credentials/CredentialEditorScreen';
import NeededNotices from '../../screens/provider/credentials/NeededNotices';
import { OwnCredentialScreen } from '../../screens/provider/credentials/OwnCredential';
import WalletScreen from '../../screens/provider/credentials/WalletScreen';

const LIST = { name: 'Credentials', path: 'credentials', title: 'Credentials' };
const ONE = {
  name: 'Credential',
  path: 'credential/:id',
  title: 'Credential',
  opens: 'credential',
};
const forRole = (role) => (entry) => ({ ...entry, role });

const adminScreens = [
  {
    ...LIST,
    component: CredentialsScreen,
    tab: { emoji: '🪪', order: 35, useBadge: usePendingCount },
  },
  { ...ONE, component: CredentialReviewScreen },
  { name: 'Compliance', path: 'compliance', title: 'Compliance', component: ComplianceScreen },
  {
    name: 'CredentialReport',
    path: 'credential-report',
    title: 'Credential report',
    component: ReportScreen,
  },
  {
    name: 'CredentialRules',
    path: 'credential-rules',
    title: 'Requirements',
    component: RulesScreen,
  },
];

const providerScreens = [
  { ...LIST, component: WalletScreen, tab: { emoji: '🪪', order: 30, useBadge: useNeededCount } },
  { ...ONE, component: OwnCredentialScreen },
  {
    name: 'CredentialEditor',
    path: 'edit-credential',
    title: 'Add credential',
    component: CredentialEditorScreen,
  },
];

export default {
  screens: [...adminScreens.map(forRole('admin')), ...providerScreens.map(forRole('provider'))],
  slots: {
    dashboardTiles: [{ component: CredentialTiles }],
    dashboardAlerts: [{ component: ExpiryAlerts }],
    providerSections: [{ component: ProviderCredentialsCard }],
    jobSections: [{ component: JobCoverCard, role: 'admin' }],
    scheduleAlerts: [{ component: NeededNotices, role: 'provider' }],
    settings: [{ component: RulesLink }],
    client: [{ component: ClientComplianceCard }],
  },
};
