import type { ColumnTarget } from '@deskhand/core';
import { wordSet } from '../resumes/text';

type Phrases = Partial<Record<ColumnTarget, string>>;

/** Where two columns have one target, the one whose heading comes first here is preferred. */
export const headingPhrases: Phrases = {
  firstName: `first name, first names, given name, given names, forename, forenames, christian name, first, fname, given, vorname,
    prénom, prénoms, nombres, primer nombre, primeiro nome, nome próprio, voornaam, roepnaam, imię, förnamn, fornavn, etunimi,
    křestní jméno, keresztnév, prenume, ad, adı, имя, ім'я, όνομα, 名, الاسم الأول, שם פרטי`,
  lastName: `last name, surname, family name, last, lname, nachname, familienname, zuname, nom de famille, apellido,
    apellidos, primer apellido, apellido paterno, sobrenome, apelido, último nome, cognome, achternaam, familienaam, nazwisko,
    efternamn, etternavn, efternavn, sukunimi, příjmení, vezetéknév, nume de familie, soyad, soyadı, фамилия, прізвище, επώνυμο,
    姓, 姓氏, اسم العائلة, שם משפחה`,
  fullName: `full name, name, names, candidate, applicant, contact, person, contact person, employee, worker, temp, contractor, display name,
    first and last name, first last name, first name last name, first last, name and surname, name surname, last first,
    last name first name, surname first name, surname forename, surname and name, surname name, vollständiger name,
    vor und nachname, name vorname, nachname vorname, vorname nachname, kandidat, bewerber, ansprechpartner, nom, nom complet,
    nom et prénom, nom prénom, prénom nom, prénom et nom, candidat, nombre, nombre completo, nombre y apellidos,
    nombre y apellido, apellidos y nombre, candidato, nome, nome completo, nome e cognome, cognome e nome, nominativo, naam,
    volledige naam, kandidaat, contactpersoon, imię i nazwisko, nazwisko i imię, namn, navn, nimi, jméno, név, nume,
    ad soyad, adı soyadı, фио, ονοματεπώνυμο, 姓名, 氏名, 名前, 이름, الاسم, שם, नाम`,
  email: `email, emails, mail, email id, mail id, courriel, mél, adresse électronique, emailadresse, mailadresse, emailadres, correo,
    correo electrónico, correio eletrónico, posta elettronica, e-post, e-postadress, sähköposti, e-posta, почта, эл почта,
    электронная почта, 邮箱, 电子邮件, メール, メールアドレス, 이메일, البريد الإلكتروني, ईमेल`,
  phone: `mobile, mobile phone, mobile tel, mobile telephone, phone mobile, mob, cell, cell phone, cellular, handy, handynummer, mobil,
    mobilnummer, mobiltelefon, portable, téléphone portable, tél portable, téléphone mobile, móvil, teléfono móvil, celular,
    telemóvel, cellulare, mobiel, mobiele telefoon, gsm, komórka, telefon komórkowy, phone, phones, telephone, tel, ph,
    contact number, contact no, direct dial, direct line, landline, ddi, whatsapp, telefon, telefonnummer, rufnummer, teléfono,
    telefone, telefoon, telefoonnummer, tlf, tfno, tlfno, puhelin, puhelinnumero, telefonszám, телефон, τηλέφωνο, 手机, 电话, 携帯電話,
    電話, 電話番号, 전화번호, الهاتف, טלפון, nr telefonu, numer telefonu, festnetz, fixe, fijo, fisso, switchboard`,
  title: `job title, title, position, role, job role, designation, occupation, profession, trade, position title,
    organization title, company designation, berufsbezeichnung, jobtitel, beruf, funktion, tätigkeit, poste, intitulé poste, fonction, métier, titre,
    puesto, puesto trabajo, cargo, profesión, ocupación, função, profissão, ruolo, posizione, qualifica, mansione, professione,
    functie, functietitel, beroep, stanowisko, zawód, befattning, yrke, stilling, titel, tehtävä, pozice, должность, 职位, 役職`,
  company: `company, company name, employer, employer name, organisation, organization, organisation name, organization name, org, client,
    client name, corporation, account, account name, business name, trading name, customer, customer name, firm, business, firma, firmenname, unternehmen,
    arbeitgeber, kunde, entreprise, société, employeur, raison sociale, nom entreprise, empresa, compañía, cliente, razón social,
    azienda, società, bedrijf, bedrijfsnaam, werkgever, organisatie, pracodawca, företag, arbetsgivare, virksomhed, yritys,
    компания, 公司, 会社, 会社名`,
  location: `location, city, town, town city, city town, city state, based in, based, lives in, where do you live, locality, suburb,
    ort, wohnort, stadt,
    standort, ville, localisation, lieu, ciudad, localidad, ubicación, población, cidade, localização, localidade, città,
    località, comune, woonplaats, plaats, stad, locatie, miasto, miejscowość, lokalizacja, bostadsort, sted, by, kaupunki,
    město, város, oraș, şehir, город, 城市, 所在地`,
  skills: `skills, skill, skill set, skill sets, technical skills, it skills, competencies, expertise, specialisms, specialism,
    specialties, specialities, specialty, technologies, tech stack, kenntnisse, fähigkeiten, kompetenzen, compétences,
    habilidades, competencias, aptitudes, conocimientos, competenze, vaardigheden, competenties, umiejętności, kompetenser,
    kompetens, färdigheter, kompetencer, ferdigheter, taidot, dovednosti, навыки, 技能, スキル`,
  tags: 'tags, tag, keywords, schlagworte, stichworte, mots clés, étiquettes, etiquetas, trefwoorden',
  links: `links, link, linkedin, linkedin url, linkedin link, linkedin profile, linkedin profile url, profile url, profile link,
    social profiles, github, portfolio, xing`,
  website: `website, websites, url, web, web page, website url, company website, homepage, domain, domain name, company domain,
    company domain name, webseite, site web, site internet, sitio web, página web, sito web`,
  industry:
    'industry, sector, industry sector, vertical, branche, secteur, secteur activité, industria, setor, settore, branża, bransch',
  languages:
    'languages, language skills, languages spoken, spoken languages, sprachen, sprachkenntnisse, langues, idiomas, lingue, talen, języki, språk',
  payNow:
    'salary, pay, pay now, annual salary, pay rate, day rate, hourly rate, ctc, cctc, compensation, gehalt, salaire, salario, salaris',
  payWanted: `pay wanted, expected salary, desired salary, salary expectation, salary expectations, salary sought, salary required,
    desired pay, expected pay, desired rate, expected ctc, ectc, gehaltsvorstellung, gehaltswunsch, prétentions salariales`,
  noticePeriod:
    'notice period, notice, kündigungsfrist, préavis, preaviso, preavviso, opzegtermijn',
  availableFrom:
    'available from, date available, available date, availability date, when can you start, verfügbar ab, beschikbaar vanaf',
  rightToWork:
    'right to work, work authorization, work authorisation, work permit, visa, visa status, arbeitserlaubnis',
  source:
    'source, lead source, application source, quelle, fuente, fonte, bron, źródło',
  doNotContact:
    'do not contact, dnc, do not email, opted out, opt out, email opt out, email opted out, mass mail opt out, unsubscribed',
  employments: 'work history',
  education: 'education history',
  owner:
    'owner email, owner, owner name, record owner, account owner, company owner, client owner, recruiter, consultant, account manager, assigned to',
};

/** Used only if the sheet has no column with one of the target's own headings. */
export const lesserPhrases: Phrases = {
  lastName: 'second name',
  title:
    'job, headline, resume headline, professional headline, function, 職種',
  skills: 'tickets, qualifikationen',
  location: `area, region, county, state, province, address, address formatted, adresse, anschrift, dirección, indirizzo, adres,
    provincia, country, land, pays, país`,
};

/** Columns that hold the start or the end of a surname. */
export const surnameOpenings =
  /^(tussenvoegsels?|voorvoegsels?|surname prefix)$/;
export const surnameEndings =
  /^((segundo|2[oº°.]*) apellido|apellido[ _]?(2|materno)|second surname)$/;

/** Words that mark a column as the second choice for its target. */
export const secondaryWords = wordSet(`
  other secondary second alternate alternative alt additional work business office geschäftlich dienstlich weitere
  professionnel bureau trabajo lavoro werk zakelijk
`);

/** Words that a heading means the same without. */
export const fillerWords = wordSet(`
  candidate candidates cand applicant contact person employee s c your what which where is are do you live in please enter the of
  most primary main best preferred personal private home mailing daytime evening direct associated key core top list value
  address addresses addr privat adresse adres de du d l la del di da clés domicile messagerie personnel principal dirección
  endereço indirizzo contacto contato
`);

/** Words that mark a column as the first choice: "Current title" is the person's, where "Job title" may be the vacancy's. */
export const presentWords = wordSet(`
  current currently curr cur present latest recent aktuelle aktueller actuel actuelle actual atual attuale huidige
`);

/** "Phone number" is the phone, but "Client number" is not the client. */
export const numberWords = wordSet(
  'number numbers no nr num n nº nummer numéro',
);

/** A column with one of these is not about the person, whatever its values look like. */
export const otherPartyWords = wordSet(`
  owner recruiter consultant manager referee reference referrer referred ref emergency kin assistant spouse created modified
  added by id fax pager account passport ssn insurance payroll date
`);
