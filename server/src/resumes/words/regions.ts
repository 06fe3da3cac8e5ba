import { phraseSet, wordSet } from '../text';
import namesByCountry from './countryNames.json';
import townsByCountry from './towns.json';

const regionsByCountry = {
  US: `Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, Florida, Georgia, Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire, New Jersey, New Mexico, New York, North Carolina, North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, South Carolina, South Dakota, Tennessee, Texas, Utah, Vermont, Virginia, Washington, West Virginia, Wisconsin, Wyoming, USA, U.S.A., U.S., D.C., United States of America`,
  GB: `England, Scotland, Wales, Northern Ireland, Great Britain, UK, U.K., Bedfordshire, Berkshire, Buckinghamshire, Cambridgeshire, Cheshire, Cornwall, Cumbria, Derbyshire, Devon, Dorset, Essex, Gloucestershire, Hampshire, Herefordshire, Hertfordshire, Kent, Lancashire, Leicestershire, Lincolnshire, Merseyside, Middlesex, Norfolk, Northamptonshire, Northumberland, Nottinghamshire, Oxfordshire, Shropshire, Somerset, Staffordshire, Suffolk, Surrey, Sussex, East Sussex, West Sussex, Tyne and Wear, Warwickshire, West Midlands, East Midlands, Wiltshire, Worcestershire, Yorkshire, North Yorkshire, South Yorkshire, West Yorkshire, East Yorkshire, Greater Manchester, Greater London, Herts, Bucks, Hants, Lancs, Notts, Staffs, Fife, Lanarkshire, Ayrshire, Aberdeenshire, Renfrewshire, West Lothian, Midlothian, Powys, Gwynedd, Gwent, Pembrokeshire`,
  CA: `Alberta, British Columbia, Manitoba, New Brunswick, Newfoundland, Nova Scotia, Ontario, Quebec, Saskatchewan, Prince Edward Island`,
  AU: `New South Wales, Victoria, Queensland, Western Australia, South Australia, Tasmania, Northern Territory`,
  IN: `Maharashtra, Karnataka, Tamil Nadu, Kerala, Telangana, Andhra Pradesh, Gujarat, Rajasthan, Uttar Pradesh, Madhya Pradesh, West Bengal, Punjab, Haryana, Bihar, Odisha, Assam, Goa, Jharkhand, Uttarakhand`,
  ZA: `Gauteng, Western Cape, Eastern Cape, KwaZulu-Natal, Limpopo, Mpumalanga, Free State`,
  PH: `Metro Manila, Cavite, Laguna, Bulacan, Pampanga, Rizal, Cebu`,
  DE: `Bayern, Bavaria, Hessen, Sachsen, Niedersachsen, Baden-Württemberg, Nordrhein-Westfalen`,
  AE: `UAE, U.A.E.`,
  SA: `KSA`,
  NL: `The Netherlands, Holland`,
  TR: `Turkey`,
  CZ: `Czech Republic`,
  IE: `Republic of Ireland`,
  HK: `Hong Kong`,
};

const codesByCountry = {
  US: 'AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY US',
  CA: 'AB BC MB NB NL NS ON PE QC SK',
  AU: 'NSW VIC QLD WA SA TAS ACT NT',
  BR: 'SP RJ MG RS PR SC DF CE',
  NZ: 'NZ',
  MX: 'CDMX',
};

/** The list of towns has one spelling of each. */
const otherSpellings = {
  US: 'NYC, Bay Area, San Francisco Bay, Silicon Valley, Saint Louis, St Paul',
  IE: 'Galway, Limerick, Dun Laoghaire, Mullingar, Portlaoise',
  EG: 'Giza',
  SA: 'Jeddah, Khobar, Al Khobar, Jubail, Makkah',
  AE: 'Ajman, Ras Al Khaimah, Fujairah',
  GB: 'Newcastle, Hull, Stoke, Southend',
  DE: 'München, Cologne, Nuremberg, Frankfurt, Hanover',
  AT: 'Wien',
  CH: 'Geneva, Genf',
  BE: 'Bruxelles, Brussel, Antwerp, Ghent',
  NL: 'Den Haag',
  IT: 'Roma, Milano, Torino, Napoli, Firenze, Venezia, Genova',
  ES: 'Seville',
  PT: 'Lisboa',
  PL: 'Warszawa, Cracow',
  CZ: 'Praha',
  RO: 'București',
  DK: 'København, Aarhus',
  SE: 'Gothenburg',
  UA: 'Kyiv, Kiev, Київ',
  RU: 'Москва, Санкт-Петербург',
  MX: 'Ciudad de México',
  IN: 'Bangalore, Bombay, Gurugram, Kochi, Mysuru, Trivandrum',
  PH: 'Makati, Pasig, Davao City',
};

function indexByPlace(
  ...tables: [Record<string, string>, (list: string) => Iterable<string>][]
): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const [table, split] of tables) {
    for (const [country, list] of Object.entries(table)) {
      // Most places are in one country, and share this array.
      const onlyCountry = [country];
      for (const place of split(list)) {
        index.set(place, index.get(place)?.concat(country) ?? onlyCountry);
      }
    }
  }
  return index;
}

/** Each maps a place to the countries that have one so named. Countries count as regions. */
export const towns = indexByPlace(
  [townsByCountry, list => list.split(',')],
  [otherSpellings, phraseSet],
);
export const regions = indexByPlace(
  [regionsByCountry, phraseSet],
  [namesByCountry, list => list.split(',')],
);
export const regionCodes = indexByPlace([
  codesByCountry,
  list => list.split(' '),
]);

export const streetWords = wordSet(`
  street st road rd avenue ave lane ln drive dr close court ct way place pl crescent cres terrace gardens grove mews row
  walk square boulevard blvd highway hwy parkway pkwy circle parade rise trail cottages cottage flat apartment apartments apt
  unit suite ste floor block blk lot plot house building box sector phase barangay brgy nagar colony
  rue chemin allée impasse calle carrera avenida av paseo rua via viale piazza corso ul ulica strada str straße weg platz
  allee sokak sok caddesi cad mahallesi mah bulvarı jalan
`);
