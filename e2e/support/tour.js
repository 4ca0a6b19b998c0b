// Every screen and dialog, as stops on the demo agency.
//   path    follows /app/; `:name` is a record from tourAgency.js
//   steps   each is a button's name, or a device action with its arguments
//   only    "wide" or "narrow", where the steps exist in just one layout
//   as      another of tourAgency.js's people than the role's usual one
const stop = (name, path, steps = [], more) => ({ name, path, steps, ...more });
const WIDE = { only: 'wide' };
const NARROW = { only: 'narrow' };

const entry = [
  stop('sign-in', '', [], { as: 'visitor' }),
  stop('sign-in errors', '', ['Send code'], { as: 'visitor' }),
  stop('code', '', [['fill', 'E-mail address', 'new@example.org'], 'Send code'], { as: 'visitor' }),
  stop('welcome', ''),
  stop('create agency', '', [/^Create agency/]),
  stop('time zones', '', [/^Create agency/, /^Time zone/]),
  stop('join agency', '', [/^Join agency/]),
  stop('profile setup', '', [], { as: 'joined' }),
];

const dispatching = [
  stop('dashboard', 'dashboard'),
  stop('more', 'more', [], NARROW),
  stop('assignments', 'assignments?selected=:offered'),
  stop('assignments between dates', 'assignments?period=dates', [/^When/]),
  stop('offered job', 'assignments/job/:offered'),
  stop('team job', 'assignments/job/:trial'),
  stop('job at risk', 'assignments/job/:atRisk'),
  stop('cancelled job', 'assignments/job/:cancelled'),
  stop('correction', 'assignments/job/:corrected'),
  stop('set times', 'assignments/job/:corrected', ['Review times']),
  stop('turn down', 'assignments/job/:corrected', ['Turn down']),
  stop('correct charges', 'assignments/job/:corrected', ['Correct client or rates']),
  stop('cancel job', 'assignments/job/:series', ['Cancel job']),
  stop('missing job', 'assignments/job/none'),
  stop('new job', 'assignments/new-job'),
  stop('new job in full', 'assignments/new-job', [
    'More options',
    'Add a seat',
    ['tick', 'Repeat weekly'],
    'Save',
  ]),
  stop('edit job', 'assignments/job/:trial/edit'),
  stop('match', 'assignments/job/:open/match', [['tick', /Sample$/]]),
  stop('match a series', 'assignments/job/:series/match'),
  stop('match with nobody', 'assignments/job/:declined/match'),
  stop('auto-offer', 'assignments/job/:open/match', ['Auto-offer']),
  stop('assign', 'assignments/job/:open/match', ['Assign']),
  stop('import', 'assignments/import/assignments'),
  stop('import review', 'assignments/import/assignments', [
    ['upload', 'Choose a file', ':bookings'],
    'Change the columns',
  ]),
  stop('import result', 'providers/import/providers', [
    ['upload', 'Choose a file', ':roster'],
    'Invite 1 provider',
  ]),
];

const UNFILLED = /Emergency department/;
const scheduling = [
  stop('day timeline', 'schedule', [], WIDE),
  stop('week timeline', 'schedule?view=week', [], WIDE),
  stop('takers', 'schedule', [UNFILLED], WIDE),
  stop('give job', 'schedule', [UNFILLED, /^Give it to/], WIDE),
  stop('agenda', 'schedule', ['Filters'], NARROW),
  stop('agenda takers', 'schedule', [UNFILLED], NARROW),
  stop('agenda give job', 'schedule', [UNFILLED, /^Offer or assign/], NARROW),
  stop('free between', 'schedule', ['Filters', 'Free between'], NARROW),
  stop('go to a date', 'schedule', [/Go to a date$/], NARROW),
  stop('plan', 'plan'),
  stop('proposal', 'plan', [/, Proposed/, 'Change']),
];

const people = [
  stop('providers', 'providers?selected=:ana'),
  stop('invite', 'providers', ['Invite']),
  stop('provider', 'providers/provider/:ana'),
  stop('edit provider', 'providers/provider/:ana', ['Edit profile']),
  stop('availability', 'providers/availability/:ana'),
  stop('review queue', 'credentials?selected=:pending'),
  stop('all credentials', 'credentials?show=all'),
  stop('credential', 'credentials/credential/:pending'),
  stop('document', 'credentials/credential/:pending', ['Enlarge']),
  stop('reject credential', 'credentials/credential/:pending', [/^Reject/]),
  stop('compliance', 'credentials/compliance?clientId=:court'),
  stop('credential report', 'credentials/credential-report?clientId=:hospital'),
  stop('requirements', 'credentials/credential-rules'),
  stop('require a type', 'credentials/credential-rules', ['Add a requirement']),
  stop('credential type', 'credentials/credential-rules', [/^RID NIC/]),
  stop('chat', 'chat?selected=:thread'),
  stop('thread', 'chat/thread/:thread?about=:offered'),
  stop('inbox', 'inbox'),
];

const office = [
  stop('invoices', 'invoices?selected=:submitted', [['tick', /^Select all/]]),
  stop('invoice', 'invoices/invoice/:submitted'),
  stop('reject invoice', 'invoices/invoice/:submitted', ['Reject']),
  stop('write invoice', 'invoices/write-invoice?providerId=:ana'),
  stop('all invoices', 'invoices?status=all'),
  stop('unbilled', 'billing?selected=:hospital'),
  stop('new bill', 'billing/new-bill?:unbilled'),
  stop('bills', 'billing?show=issued&selected=:bill'),
  stop('bill', 'billing/bill/:bill'),
  stop('void bill', 'billing/bill/:bill', [/^Void/]),
  stop('bill preview', 'billing/bill/:bill', ['View PDF']),
  stop('clients', 'clients?selected=:hospital'),
  stop('consumer lists', 'clients', [['tab', 'Consumer lists']]),
  stop('add to a list', 'clients', [['tab', 'Consumer lists'], 'Add to a list']),
  stop('client', 'clients/client/:hospital'),
  stop('edit client', 'clients/client/:court', ['Edit client']),
  stop('site', 'clients/client/:court', ['Edit Courthouse']),
  stop('team', 'team'),
  stop('invite people', 'team', ['Invite people']),
  stop('invite codes', 'team', ['Invite people', 'Create codes']),
  stop('settings', 'settings'),
  stop('billing terms', 'settings', ['Edit billing terms']),
  stop('account', 'account'),
];

const providing = [
  stop('offers', 'schedule?tab=offers'),
  stop('series offer', 'schedule?tab=offers', [/^All \d+ dates/], { as: 'jordan' }),
  stop('decline', 'schedule?tab=offers', ['Decline']),
  stop('upcoming', 'schedule?tab=upcoming&selected=:held'),
  stop('calendar', 'schedule?tab=calendar'),
  stop('offer', 'schedule/job/:offered'),
  stop('job', 'schedule/job/:held'),
  stop('return job', 'schedule/job/:held', ['Return']),
  stop('job under way', 'schedule/job/:underWay', [], { as: 'mei' }),
  stop('correct times', 'schedule/job/:underWay', ['Correct my times'], { as: 'mei' }),
  stop('directions', 'schedule/directions/:underWay', [], { as: 'mei' }),
  stop('availability', 'availability'),
  stop('weekly hours', 'availability', ['Add hours']),
  stop('change hours', 'availability', [/Monday\. Change$/]),
  stop('copy a day', 'availability', ['Copy Monday']),
  stop('days off', 'availability', ['Add days off']),
  stop('credentials', 'credentials?selected=:rejected'),
  stop('credential', 'credentials/credential/:rejected'),
  stop('add credential', 'credentials/edit-credential'),
  stop('fix credential', 'credentials/edit-credential?id=:rejected'),
  stop('invoices', 'invoices?selected=:paid'),
  stop('ready to invoice', 'invoices', [], { as: 'mei' }),
  stop('invoice', 'invoices/invoice/:paid'),
  stop('write invoice', 'invoices/write-invoice?jobs=all', [], { as: 'mei' }),
  stop('expense', 'invoices/write-invoice?jobs=all', ['Add expense']),
  stop('discard an expense', 'invoices/write-invoice', [
    'Add expense',
    ['fill', 'Description', 'Parking'],
    'Close',
  ]),
  stop('chat', 'chat'),
  stop('thread', 'chat/thread/:thread'),
  stop('inbox', 'inbox'),
  stop('calendar feed', 'calendar-feed'),
  stop('new calendar feed', 'calendar-feed', ['Make my address'], { as: 'jordan' }),
  stop('more', 'more', [], NARROW),
  stop('account', 'account'),
  stop('join another agency', 'account', ['Join another agency']),
];

const forRole = (role, stops) => stops.map((each) => ({ role, as: role, ...each }));

// A destination with nothing in it yet, seen by someone of a new agency.
const empty = (role, paths) =>
  paths.map((path) => stop(`empty ${path}`, path, [], { role, as: `new ${role}` }));

export const TOUR = [
  ...forRole('newcomer', entry),
  ...forRole('admin', [...dispatching, ...scheduling, ...people, ...office]),
  ...forRole('provider', providing),
  ...empty('admin', ['dashboard', 'assignments', 'schedule', 'providers', 'credentials']),
  ...empty('admin', ['plan', 'chat', 'invoices', 'billing', 'clients', 'inbox']),
  ...empty('provider', ['schedule', 'availability', 'credentials', 'invoices']),
].map((each) => ({ ...each, name: `${each.role} ${each.name}` }));

export const naming = (records, text) => text.replace(/:(\w+)/g, (_, name) => records[name]);

/** `device` is a browser or a phone. */
export const takeSteps = async (device, steps, records) => {
  for (const step of steps) {
    await device.settle();
    const [action, name, text] = Array.isArray(step) ? step : ['press', step];
    await device[action](name, ...(text ? [naming(records, text)] : []));
  }
  await device.settle();
};
