import SettingsScreen from '../../screens/admin/agency/SettingsScreen';
import TeamScreen from '../../screens/admin/agency/TeamScreen';
import { ClientScreen } from '../../screens/admin/clients/ClientDetail';
import ClientsScreen from '../../screens/admin/clients/ClientsScreen';
import { ConsumerListsCard, ProviderListsCard } from '../../screens/admin/clients/ListsCard';
import AgenciesCard from '../../screens/common/agencies/AgenciesCard';
import OffersElsewhere from '../../screens/common/agencies/OffersElsewhere';

const role = 'admin';

const destination = (name, component, tab) => ({
  name,
  path: name.toLowerCase(),
  title: name,
  role,
  component,
  tab,
});

export default {
  screens: [
    destination('Clients', ClientsScreen, { emoji: '🏛️', order: 60 }),
    destination('Team', TeamScreen, { emoji: '🎟️', order: 85 }),
    destination('Settings', SettingsScreen, { emoji: '⚙️', order: 90 }),
    {
      name: 'Client',
      path: 'client/:id',
      title: 'Client',
      opens: 'client',
      role,
      component: ClientScreen,
    },
  ],
  slots: {
    account: [{ component: AgenciesCard }],
    scheduleAlerts: [{ component: OffersElsewhere }],
    jobSections: [{ component: ConsumerListsCard, role }],
    providerSections: [{ component: ProviderListsCard, role }],
  },
};
