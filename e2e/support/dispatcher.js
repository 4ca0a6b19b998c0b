// Steps that several browser tests take as a dispatcher.
import { HOSPITAL } from '../../backend/testing/people.js';

/** Opens the editor from the Dashboard, and types a job in. Keys are the fields' labels. */
export const enterJob = async (admin, fields) => {
  await admin.press('New assignment');
  const typed = {
    Title: 'Cardiology visit',
    'Language pair': 'English-Spanish',
    'Client name': 'Sample Hospital',
    Address: HOSPITAL,
    'Start date': '2027-01-13',
    'Start time': '09:00',
    'End time': '11:00',
    'Bill rate': '75',
    'Pay rate': '40',
    ...fields,
  };
  for (const [label, value] of Object.entries(typed)) await admin.fill(label, value);
};

/** From a job's screen, through Match, and back. */
export const assignTo = async (admin, name, from = 'Match') => {
  await admin.press(from);
  await admin.within(name).press(/^Assign/);
  await admin.press('Assign');
  await admin.sees(`Assigned to ${name}`);
};
