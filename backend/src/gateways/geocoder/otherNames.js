// Names that people write in addresses and that GeoNames' main list lacks.

export const COUNTRY_NAMES = {
  US: ['usa', 'us', 'united states of america'],
  GB: ['uk', 'great britain', 'england', 'scotland', 'wales', 'northern ireland'],
  NL: ['the netherlands'],
  PR: ['pr'],
};

/** Postal abbreviations that are neither a region's initials nor its first letters. */
export const REGION_CODES = {
  Alberta: 'ab',
  Manitoba: 'mb',
  'Newfoundland and Labrador': 'nl',
  'Prince Edward Island': 'pe',
  Quebec: 'qc',
  Saskatchewan: 'sk',
  Yukon: 'yt',
  Queensland: 'qld',
  'Mexico City': 'cdmx',
};

/** Large cities that GeoNames lists under their English name, and how an envelope spells them. */
export const LOCAL_TOWN_NAMES = {
  Antwerp: ['Antwerpen'],
  Athens: ['Athina'],
  Brussels: ['Bruxelles', 'Brussel'],
  Bucharest: ['București'],
  Copenhagen: ['København'],
  Florence: ['Firenze'],
  Geneva: ['Genève'],
  Genoa: ['Genova'],
  Gothenburg: ['Göteborg'],
  Lisbon: ['Lisboa'],
  'Mexico City': ['Ciudad de México'],
  Milan: ['Milano'],
  Munich: ['München'],
  Naples: ['Napoli'],
  Nuremberg: ['Nürnberg'],
  Prague: ['Praha'],
  Rome: ['Roma'],
  'The Hague': ['Den Haag', "'s-Gravenhage"],
  Turin: ['Torino'],
  Venice: ['Venezia'],
  Vienna: ['Wien'],
  Warsaw: ['Warszawa'],
};
