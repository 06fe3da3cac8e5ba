export type Job = {
  title: string;
  employer: string;
  town: string;
  start: string;
  end: string;
};

/** A fictional candidate. `town` is the part of the address that a parse must give. */
export type Person = {
  firstName: string;
  lastName: string;
  /** The name as its owner heads a resume with it. */
  signed: string;
  email: string;
  phone: string;
  address: string[];
  town: string;
  title: string;
  jobs: Job[];
  skills: string[];
  qualification: string;
  institution: string;
};

const periods = [
  ['2021-03', 'present'],
  ['2016-09', '2021-02'],
  ['2012-01', '2016-08'],
];

function person(
  name: string,
  contact: string,
  address: string,
  jobs: string[],
  skills: string,
  course: string,
): Person {
  const [firstName = '', lastName = '', signed = `${firstName} ${lastName}`] =
    name.split('|');
  const [email = '', phone = ''] = contact.split('|');
  const [town = '', ...lines] = address.split('|');
  const [qualification = '', institution = ''] = course.split('|');
  const history = jobs.map((job, index) => {
    const [title = '', employer = '', jobTown = ''] = job.split('|');
    const [start = '', end = ''] = periods[index] ?? [];
    return { title, employer, town: jobTown, start, end };
  });
  return {
    firstName,
    lastName,
    signed,
    email,
    phone,
    address: lines,
    town,
    title: history[0]?.title ?? '',
    jobs: history,
    skills: skills.split('|'),
    qualification,
    institution,
  };
}

export const people = [
  person(
    "Órlaith|O'Mahony|Órlaith O'Mahony RGN",
    'orlie82@example.com|087 555 0142',
    'Limerick|14 Ard na Gréine|Limerick|V94 X2K4',
    [
      'Clinical Nurse Manager|St Enda’s Hospice|Tuam',
      'Staff Nurse|Moyvale General Hospital|Sligo',
      'Bank Nurse|Westcare|Ennis',
    ],
    'Syringe drivers|Symptom control|Venepuncture|Bereavement support|Rostering|Clinical audit',
    'BSc General Nursing|Atlantic Coast University',
  ),
  person(
    'Barry|Cook',
    'bazza.c@example.org|07700 900118',
    'Little Snoring|The Old Forge|Little Snoring|Norfolk|NR21 0ZZ',
    [
      'LGV Tramper Driver|Fenwick & Daughters|Wisbech',
      'Shunter|Driver Link Group|Thetford',
      'Drayman|Wherry Ales Ltd|Norwich',
    ],
    'Moffett|Curtainsiders|Roping and sheeting|Driver CPC|Fridge work|Tail lifts',
    'NVQ Level 2 Driving Goods Vehicles|Breckland College',
  ),
  person(
    'María José|Quintero Valdés',
    'mj.quintero@example.net|+34 655 501 277',
    'Zaragoza|Calle del Olmo 17|50004 Zaragoza|Spain',
    [
      'Financial Controller|Conservas Ebrolar S.L.|Huesca',
      'Management Accountant|Textiles Moncayo|Madrid',
      'Audit Assistant|Ferrán y Soler|Valencia',
    ],
    'Consolidation|SAP FI/CO|IFRS 16|Excel|Transfer pricing|Power BI',
    'Master of Accounting|Universidad del Cierzo',
  ),
  person(
    'Tyrone|Bellweather|Tyrone J. Bellweather Jr.',
    'tjb_welds@example.com|(251) 555-0173',
    'Mobile|4417 Pelican Point Drive|Mobile, AL 36605',
    [
      'Pipe Welder|Gulf Keel Shipyards, Inc.|Pascagoula, MS',
      'Welder II|Ironbark Fabrication|Biloxi, MS',
      'Fitter Helper|Dauphin Marine LLC|Theodore, AL',
    ],
    'SMAW|GTAW|6G pipe|Blueprint reading|Oxy-fuel cutting|OSHA 30',
    'Welding Technology Certificate|Bayou State Community College',
  ),
  person(
    'Marelize|van den Heever',
    'mvdheever@example.org|082 555 0164',
    'Stellenbosch|8 Protea Street|Stellenbosch|7600',
    [
      'Head of Mathematics|Eikeboom High School|Paarl',
      'Mathematics Teacher|Bergrivier Academy|Worcester',
      'Tutor|Bright Sparks|Cape Town',
    ],
    'Lesson planning|GeoGebra|Exam moderation|Leadership|Training|Timetabling',
    'Bachelor of Education|Boland University',
  ),
  person(
    'Wei Ling|Tan|Tan Wei Ling',
    'weiling.tan@example.com|+65 8555 0126',
    'Singapore|Blk 212 Kestrel Avenue #08-14|Singapore 560212',
    [
      'Senior Buyer|Straitline Electronics Pte Ltd|Johor Bahru',
      'Procurement Executive|Merlane Foods|Penang',
      'Purchasing Clerk|Hock Seng Hardware|Ipoh',
    ],
    'Strategic sourcing|Ariba|Incoterms|Supplier audits|MRP|Negotiation',
    'Diploma in Supply Chain Management|Harbourfront Polytechnic',
  ),
  person(
    'Jean-Baptiste|Lefèvre|Jean-Baptiste LEFÈVRE',
    'jb.lefevre@example.net|06 39 98 01 45',
    'Lyon|27 rue des Tisserands|69004 Lyon',
    [
      'Head Pastry Chef|Maison Orsolle|Annecy',
      'Chef de Partie|Le Héron Bleu|Dijon',
      'Baker|Fournil des Canuts|Grenoble',
    ],
    'Viennoiserie|Chocolate tempering|Sugar work|HACCP|Food costing|Plated desserts',
    'Diploma in Pastry Arts|Institut Belcour',
  ),
  person(
    'Lakshmi|Venkataraghavan|Ms. Lakshmi Venkataraghavan',
    'lakshmi.venkataraghavan.pharma@example.co.in|+91 98455 50119',
    'Mysuru|42, 3rd Cross, Kaveri Layout|Mysuru - 570017|Karnataka',
    [
      'Quality Control Chemist|Nilgiri Remedies Pvt. Ltd.|Hosur',
      'Lab Analyst|Tungabhadra Biotech|Hubli',
      'Trainee|Sandal Labs|Chennai',
    ],
    'HPLC|Dissolution testing|Karl Fischer|GMP|Stability studies|Empower 3',
    'M.Sc. Analytical Chemistry|Chamundi College of Science',
  ),
  person(
    'Page|Sydney',
    'sparky.ps@example.com|0491 570 159',
    'Toowoomba|3/19 Wattlebird Crescent|Toowoomba QLD 4350',
    [
      'Electrical Fitter|Downs Power Pty Ltd|Dalby',
      'Leading Hand|Coolibah Solar|Roma',
      'Apprentice Electrician|R. & K. Voltz|Warwick',
    ],
    'Switchboards|Test and tag|Solar PV|Fault finding|HV switching|EWP',
    'Certificate III in Electrotechnology|Range TAFE',
  ),
  person(
    'Jürgen|Grünewald|Dipl.-Ing. Jürgen Grünewald',
    'juergen.gruenewald@example.org|+49 (0)171 3920017',
    'Kassel|Lindenweg 5|34117 Kassel',
    [
      'Production Manager|Fuldatal Getriebe GmbH|Fulda',
      'Process Engineer|Werra Guss AG|Erfurt',
      'Toolmaker|Hartung Formenbau|Gießen',
    ],
    'Kaizen|OEE|Siemens NX|5S|Shift planning|ISO 9001',
    'Master of Engineering|Hochschule Habichtswald',
  ),
  person(
    'Abdul Rahman|Al Ketbi',
    'a.alketbi@example.net|+971 50 555 0138',
    'Sharjah|PO Box 55012|Sharjah|United Arab Emirates',
    [
      'HSE Officer|Falcon Reach Contracting LLC|Dubai',
      'Safety Inspector|Khor Marine Works|Ajman',
      'Fire Warden|Oasis Gate Mall|Al Ain',
    ],
    'NEBOSH IGC|Permit to work|Incident investigation|Toolbox talks|Health and Safety|ISO 45001',
    'Higher Diploma in Occupational Safety|Gulf Shore Institute',
  ),
  person(
    'Wanjiru|Kamau-Otieno',
    'wko.dev@example.com|+254 755 501 290',
    'Nairobi|Jacaranda Court|Nairobi, Kenya',
    [
      'Senior Data Engineer|Pesabridge|Kigali',
      'Software Developer|Savanna Systems|Mombasa',
      'IT Support Technician|Rift Sacco|Nakuru',
    ],
    'Python|Go|C++|dbt|CI/CD|Apache Spark',
    'BSc Computer Science|Athi Plains University',
  ),
];
