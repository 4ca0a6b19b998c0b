import PlanScreen from '../../screens/admin/planner/PlanScreen';
import RescueCard from '../../screens/admin/planner/RescueCard';

export default {
  screens: [
    {
      name: 'Plan',
      path: 'plan',
      title: 'Plan',
      component: PlanScreen,
      role: 'admin',
      tab: { emoji: '🧩', order: 27 },
    },
  ],
  slots: { matchHelp: [{ component: RescueCard }] },
};
