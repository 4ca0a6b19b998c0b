// The credential types that every agency starts with.

const type = (id, name, aliases, extras) => ({
  id,
  name,
  aliases,
  perLanguage: false,
  perState: false,
  countsAs: [],
  ...extras,
});
const PER_LANGUAGE = { perLanguage: true };
const above = (id) => ({ countsAs: [id] });

// "court" alone is no alias: as free text it counts for every job.
export const STARTING_TYPES = [
  type('rid-nic', 'RID NIC', ['NIC', 'National Interpreter Certification']),
  type('rid-cdi', 'RID CDI', ['CDI', 'Certified Deaf Interpreter']),
  type('rid-scl', 'RID SC:L', ['SC:L', 'SCL', 'Specialist Certificate: Legal']),
  type('bei-basic', 'BEI Basic', []),
  type('bei-advanced', 'BEI Advanced', [], above('bei-basic')),
  type('bei-master', 'BEI Master', [], above('bei-advanced')),
  type('eipa-30', 'EIPA 3.0+', ['EIPA 3.0']),
  type('eipa-35', 'EIPA 3.5+', ['EIPA 3.5'], above('eipa-30')),
  type('eipa-40', 'EIPA 4.0+', ['EIPA 4.0'], above('eipa-35')),
  type('eipa-45', 'EIPA 4.5+', ['EIPA 4.5'], above('eipa-40')),
  type('cchi-core', 'CCHI CoreCHI', ['CoreCHI', 'Core Certification Healthcare Interpreter']),
  type('cchi-chi', 'CCHI CHI', ['CHI', 'Certified Healthcare Interpreter'], {
    ...PER_LANGUAGE,
    ...above('cchi-core'),
  }),
  type('nbcmi-cmi', 'NBCMI CMI', ['CMI', 'Certified Medical Interpreter'], PER_LANGUAGE),
  type(
    'court-certification',
    'Court certification',
    ['Court certificate', 'Certified court interpreter'],
    PER_LANGUAGE,
  ),
  type('state-licence', 'State licence', ['State license'], { perState: true }),
  type('ncra-crc', 'NCRA CRC', ['CRC', 'Certified Realtime Captioner']),
  type('nrcpd', 'NRCPD', ['NRCPD registration']),
  type('naati', 'NAATI', ['NAATI certification'], PER_LANGUAGE),
  type('background-check', 'Background check', ['Criminal background check', 'DBS check']),
  type('immunisations', 'Immunisations', ['Immunizations', 'Vaccination record']),
  type('tb-test', 'TB test', ['TB', 'Tuberculosis test']),
  type('hipaa-training', 'HIPAA training', ['HIPAA']),
  type('liability-insurance', 'Liability insurance', ['Professional liability insurance']),
  type('driving-licence', 'Driving licence', [
    "Driver's license",
    'Driver’s license',
    'Drivers license',
    'Driving license',
  ]),
];
