import { phraseSet, wordSet } from '../text';

/** What stands before a value in forms, biodata sheets and contact blocks. */
export const labelPhrases = {
  name: phraseSet(
    `name, full name, names, candidate, candidate name, candidate's name, name of candidate, name of the candidate, applicant, applicant name, name of applicant, legal name, complete name, name and surname, name surname, your name, first name(s) / surname(s), first name / surname, nom complet, prénom et nom, nombre completo, nombre y apellidos, nombres y apellidos, nome completo, nome e cognome, naam, imię i nazwisko, ad soyad, adı soyadı, vor- und nachname, 姓名, 姓 名, 氏名, 氏 名, 名前, 성명, 성 명, 이름, 이 름`,
  ),
  reversedName: phraseSet(
    `surname(s) / first name(s), surname / first name, surname / name, surname and name, last name / first name, nom et prénom, nom prénom, apellidos y nombres, cognome e nome, name vorname, фио`,
  ),
  firstName: phraseSet(
    `first name, first names, first name(s), given name, given names, given name(s), forename, forenames, forename(s), other names, vorname, prénom, nombre, nombres, nome, voornaam, imię, имя`,
  ),
  lastName: phraseSet(
    `last name, surname, surname(s), family name, nachname, familienname, nom, nom de famille, apellido, apellidos, sobrenome, cognome, achternaam, nazwisko, soyadı, фамилия`,
  ),
  email: phraseSet(
    `e, email, e-mail, mail, email address, e-mail address, email id, e-mail id, mail id, personal email, professional email, work email, courriel, correo, correo electrónico, e-posta, 邮箱, 电子邮箱, 電子郵件, メール, メールアドレス, 이메일`,
  ),
  mobile: phraseSet(
    `m, c, mob, mob no, mobile, mobile no, mobile number, mobile phone, cell, cell no, cell number, cell phone, cellphone, cellular, hp, whatsapp, handy, mobil, portable, móvil, celular, cel, cellulare, telemóvel, mobiel, gsm, 手机, 手機, 携帯, 携帯電話, 휴대폰`,
  ),
  phone: phraseSet(
    `t, p, h, ph, tel, tel no, telephone, telephone(s), telephone no, telephone number, phone, phone no, phone number, home phone, home tel, work phone, landline, contact no, contact number, contact numbers, call, telefon, telefono, telefone, telefoon, tlf, телефон, 电话, 联系电话, 電話, 電話番号, 전화, 전화번호`,
  ),
  fax: phraseSet(`f, fax, fax no, fax number, telefax, facsimile`),
  location: phraseSet(
    `address, address(es), home, home address, current address, present address, residential address, postal address, mailing address, contact address, correspondence address, address for correspondence, location, current location, based, based in, lives in, living in, city, current city, town, town / city, suburb, residence, place of residence, adresse, anschrift, wohnort, ort, standort, ville, domicile, dirección, domicilio, ubicación, ciudad, endereço, morada, cidade, indirizzo, residenza, adres, woonplaats, miejsce zamieszkania, konum, адрес, город`,
  ),
  secondAddress: phraseSet(
    `permanent address, permanent home address, home country address, provincial address, term address`,
  ),
  title: phraseSet(
    `title, job title, current title, current job title, position, position held, position title, current position, present position, post, post held, role, current role, designation, current designation, occupation, current occupation, occupation or position held, profession, trade, rank, job, beruf, tätigkeit, poste, fonction, puesto, cargo, profesión, profissão, qualifica, functie, stanowisko, pozisyon, tipo di impiego, lavoro o posizione ricoperti, mansione, puesto o cargo ocupados, função ou cargo ocupado, fonction ou poste occupé, beruf oder funktion, funcția sau postul ocupat`,
  ),
  wantedTitle: phraseSet(
    `position applied for, post applied for, job applied for, applying for, position desired, desired position, desired job title, desired employment, desired employment / occupational field, preferred job, target role, submitted for, role applied for`,
  ),
  employer: phraseSet(
    `employer, employer name, current employer, name of employer, name and address of employer, company, company name, current company, name of company, organisation, organization, name of organisation, name of organization, firm, name of hospital, name of the hospital, hospital name, workplace, place of work, datore di lavoro, nome e indirizzo del datore di lavoro, nombre y dirección del empleador, nome e morada do empregador, nom et adresse de l'employeur, name und adresse des arbeitgebers, numele și adresa angajatorului, arbeitgeber, firma, unternehmen, employeur, entreprise, empresa, azienda, werkgever`,
  ),
  period: phraseSet(
    `date, dates, period, duration, from, to, from - to, year, years, tenure, when, dates employed, employment dates, dates of employment, start date, end date, year of passing, zeitraum, période, periodo, fechas, datas, datum, perioada, dates (from - to), date (da - a), fechas (de - a), datum (von - bis)`,
  ),
  institution: phraseSet(
    `institution, institute, university, college, board / university, university / board, school / college, name and type of organisation providing education and training`,
  ),
  qualification: phraseSet(
    `qualification, degree, course, examination, title of qualification awarded, qualifica conseguita, titolo della qualifica rilasciata`,
  ),
  relative: phraseSet(
    `father, father's name, fathers name, father name, name of father, mother, mother's name, mothers name, mother name, spouse, spouse's name, spouse name, husband's name, wife's name, guardian, father's occupation, mother's occupation`,
  ),
  otherPerson: phraseSet(
    `next of kin, emergency, emergency contact, emergency contact number, emergency number, in case of emergency, contact person, supervisor, supervisor's name, supervisor phone, line manager, manager, reporting to, reported to, reports to, referee, reference, advisor, consultant, your consultant, recruiter, account manager, presented by, submitted by, prepared by, represented by, prepared for, submitted to`,
  ),
  link: phraseSet(
    `linkedin, github, website, web, home page, skype, twitter, portfolio`,
  ),
  detail: phraseSet(
    `date of birth, birth date, birthdate, birthday, dob, d.o.b, born, place of birth, birthplace, birth place, home town, hometown, native place, state of origin, age, sex, gender, nationality, citizenship, marital status, civil status, religion, height, weight, passport, passport no, passport number, visa, visa status, id number, driving licence, driving license, driver's licence, driver's license, notice period, notice, salary, current salary, expected salary, willing to relocate, willing to relocate to, preferred location, preferred locations, preferred work location, preferred job location, desired location, work location, job location, place of issue, industry, position level, monthly salary, duties, responsibilities, key responsibilities, main activities and responsibilities, type of business or sector, business or sector, reason for leaving, middle name, area, area of assignment, bed capacity, hours per week, tipo di azienda o settore, principali mansioni e responsabilità, client, project, geburtsdatum, geburtsort, geboren, familienstand, staatsangehörigkeit, nationalität, date de naissance, lieu de naissance, nationalité, fecha de nacimiento, lugar de nacimiento, nacionalidad, estado civil, data di nascita, data urodzenia, 性别, 性別, 年龄, 民族, 籍贯, 出生年月, 生年月日, ふりがな, フリガナ, 성별, 생년월일`,
  ),
};

export type LabelKind = keyof typeof labelPhrases;

/** Words that show the number after them to be no phone. */
export const numberLabels = wordSet(`
  id licence license lic cdl card passport visa permit registration reg pin npi nmc gmc ahpra prc sia cscs ssn sin nin
  tin ni nric cnic aadhaar aadhar pan cpf rg dni nie nif pesel iqama abn vat iban account policy member membership badge
  certificate cert credential ref reference invoice order serial roll patent isbn issn doi orcid box zip postcode postal
  dob born birth salary identity insurance
`);
