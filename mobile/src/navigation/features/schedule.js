import ScheduleScreen from '../../screens/admin/schedule/ScheduleScreen';
import AvailabilityScreen from '../../screens/common/schedule/AvailabilityScreen';
import CalendarCard from '../../screens/common/schedule/CalendarCard';
import { AppFilesCopy, CalendarCopy } from '../../screens/common/schedule/OfflineCopy';

const availability = { name: 'Availability', title: 'Availability', component: AvailabilityScreen };

export default {
  screens: [
    {
      name: 'Schedule',
      path: 'schedule',
      title: 'Schedule',
      component: ScheduleScreen,
      role: 'admin',
      tab: { emoji: '🗓️', order: 25 },
    },
    { ...availability, path: 'availability/:id', role: 'admin' },
    {
      ...availability,
      path: 'availability',
      role: 'provider',
      tab: { emoji: '🕘', order: 20, onPhone: true },
    },
  ],
  slots: {
    background: [{ component: AppFilesCopy }, { component: CalendarCopy, role: 'provider' }],
    myCalendar: [{ component: CalendarCard }],
    providerSections: [{ component: CalendarCard }],
  },
};
