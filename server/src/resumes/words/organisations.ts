import { wordSet } from '../text';

/** What closes a registered company's name. */
export const legalForm =
  /(?:^|[ ,])(?:ltd|limited|llc|llp|inc|incorporated|plc|corp|co|pty|pvt|pte|gmbh|ag|kg|s\.?a|s\.?l|sas|sarl|s\.?r\.?l|s\.p\.a|b\.?v|n\.v|a\/s|aps|oy|ltda|wll|fze|bhd|a\.ş|sp\. z o\.o)\.?(?:$|[ ,)])/i;

export const organisationWords = wordSet(`
  academy agency airlines airport airways army associates association authority automotive bakery bank bar bistro board
  bros brothers bureau cafe capital center centre charity clinic club college communications company construction
  consultancy consultants consulting contracting contractors corporation council county couriers department depot
  distribution electronics energy engineers enterprises entertainment express factory farm farms foods foundation freight
  garage global government group haulage healthcare holdings home homes hospice hospital hotel hotels house industries
  infirmary inn institute insurance international labs laboratories laboratory lodge logistics manufacturing media mills
  ministry motors navy network networks nhs nursery partners partnership personnel pharmacy practice properties
  recruitment resort resourcing restaurant school services shop society solicitors solutions sons staffing store stores
  studio studios supermarket supplies surgery systems technologies trading transport trust university ventures works
  accountants architects builders klinikum krankenhaus hôpital clinique groupe société grupo banco clínica ospedale szpital
  restaurante ristorante supermercado supermercados transportes construcciones residencia taller spedition autohaus ehpad
`);

export const schoolWords = wordSet(`
  university college school institute institution academy polytechnic tafe conservatory seminary faculty comprehensive
  grammar campus universität hochschule fachhochschule schule berufsschule realschule gesamtschule gymnasium akademie
  université école lycée institut iut universidad escuela instituto colegio universidade faculdade escola università
  politecnico istituto liceo universiteit hogeschool uniwersytet politechnika szkoła szkół technikum akademia üniversitesi
  lisesi universitet universitatea coláiste vidyalaya iit университет институт
`);

export const qualificationWords = wordSet(`
  bachelor bachelors master masters doctor doctorate associate degree diploma certificate certification cert
  apprenticeship baccalaureate level levels highers matric matriculation guilds
  ba bs bsc beng bcom bba bfa bsn btech bed bca bn ma ms msc meng mcom mba mfa msn mtech mca mph mphil mbbs md phd dphil llb llm jd
  pgce pgdip pgcert hnd hnc ond nvq svq btec gcse gcses ged hsc ssc ssce waec vce ncea aas adn iti aat acca cima nc
  diplom abitur ausbildung staatsexamen realschulabschluss licence diplôme baccalauréat bts dut grado licenciatura
  licenciado licenciada máster maestría bachillerato ingeniería bacharelado mestrado graduação laurea magister licencjat lisans
`);
