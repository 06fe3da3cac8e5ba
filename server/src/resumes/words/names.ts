import { wordSet } from '../text';
import givenNameList from './givenNames.json';
import surnameList from './surnames.json';

export const givenNames = new Set(givenNameList.split(' '));
export const surnames = new Set(surnameList.split(' '));

export const honorifics = wordSet(
  `mr mrs ms miss mx dr prof professor sir dame rev engr eng ing dipl er ca adv atty capt sgt cpl lt col maj med herr frau mme mlle sr sra srta lic dott shri smt mgr inż`,
);

export const postNominals = wordSet(`
  jr jnr sr snr ii iii iv esq phd dphil md mba msc bsc beng meng bcom llb llm jd hons mbbs dds dvm pharmd mph rn rgn rmn bsn msn dnp
  aprn fnp np lpn lvn cna ccrn cpa cfa cma aca acca fcca fca acma cgma cima maat aat cipd mcipd fcipd shrm phr sphr pmp csm
  cissp ceng ieng peng pe miet mice mimeche mrics mciob cmiosh lcsw mbe obe
`);

/** Small words that open a surname. */
export const surnameParticles = wordSet(
  `de del dela della delle delos di da das do dos du des la le van von vom zu der den ter ten te op bin binti binte bint ibn al el abu ben mac mc nic ní ó ua st saint san ap`,
);

/** In Spanish and Portuguese names the first of two surnames is usually one of these, or ends in -ez. */
export const iberianSurnames = wordSet(`
  garcia ruiz diaz moreno muñoz romero alonso navarro torres ramos gil serrano blanco molina morales ortega delgado castro
  ortiz rubio marin sanz iglesias medina garrido cortes castillo santos lozano guerrero cano prieto cruz calvo gallego
  vidal herrera peña flores cabrera campos vega fuentes carrasco reyes aguilar rojas vargas mendoza rivera silva soto
  salazar acosta rios espinoza contreras guzman valencia mejia cardenas pacheco sandoval figueroa miranda padilla
  oliveira souza sousa rodrigues ferreira alves pereira lima gomes costa ribeiro martins carvalho almeida lopes soares
  fernandes vieira barbosa rocha dias nascimento andrade moreira nunes marques machado mendes freitas cardoso teixeira
  quintero valdes escobar cordoba zapata ochoa maldonado montoya duarte ibarra navarrete araujo pinto correia gonçalves monteiro
`);

/** Surnames that their owners often write first. */
export const leadingSurnames = wordSet(`
  wang li zhang liu chen yang huang zhao wu zhou xu zhu hu guo gao lin luo zheng liang xie tang deng feng tan lim ng wong
  goh ong teo koh chua chan cheung leung lau yeo lee kim park choi jung kang cho yoon nguyen tran le pham hoang huynh phan
  vu vo dang bui ngo duong nagy kovács tóth szabó horváth
`);

/** Words that show a short line to be something other than a name. */
export const unnamelyWords = wordSet(`
  the and of for with to in at on by from your our this is are am dear hello welcome updated confidential private
  available request upon present current date birth nationality gender male female single married address phone mobile email
  telephone website linkedin github portfolio road avenue senior junior certified registered qualified licensed
  experienced chartered general management engineering marketing finance financial accounting customer service operations
  business technical software data project product quality human resources health safety nursing care warehouse
  administration design development application form letter cover invoice certificate report personal full time clean
  driving team work career job candidate name native fluent motivated reliable hardworking creative digital electrical
  mechanical civil supply chain retail hospitality talent search executive template timesheet weekly monthly
`);
