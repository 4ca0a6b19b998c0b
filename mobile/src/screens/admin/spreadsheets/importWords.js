// What the two imports call things.
import { countOf } from '#domain/words.js';

export const IMPORT_WORDS = {
  assignments: {
    tab: 'Assignments',
    title: 'Bring in your bookings',
    about:
      'One row for each job, with its title, client, service, address, date, times and rates. You see every row before anything is saved.',
    action: (count) => `Import ${countOf(count, 'assignment')}`,
    done: (count) => `${countOf(count, 'assignment')} imported`,
  },
  providers: {
    tab: 'Providers',
    title: 'Bring in your roster',
    about:
      'One row for each person, with a name and an e-mail address at least. Each gets a personal invite, with their profile filled in for them to confirm.',
    action: (count) => `Invite ${countOf(count, 'provider')}`,
    done: (count) => `${countOf(count, 'provider')} invited`,
  },
};
