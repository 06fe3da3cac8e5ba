import { phraseSet, wordSet } from '../text';

/** Nouns for people at work. */
export const roleWords = wordSet(`
  accountant actor actress actuary adjuster administrator adviser advisor advocate agent aide ambassador anaesthetist
  analyst animator announcer appraiser apprentice arborist architect archivist artisan artist assembler assessor assistant
  associate attendant attorney auctioneer auditor author auxiliary babysitter bailiff banker banksman barista barman barmaid
  barrister bartender beautician beater biller blacksmith boilermaker bookkeeper bosun breeder brewer bricklayer broker
  builder buyer cabinetmaker cadet captain caregiver carer caretaker carrier caseworker cashier caterer chair chairman
  chauffeur chef chemist cleaner clerk clinician coach coder cofounder colleague collector commander commis companion
  concierge concreter conductor consultant contractor controller conveyancer coordinator copywriter corporal correspondent
  counsel counsellor counselor courier craftsman creator crew croupier curator custodian deckhand decorator demonstrator
  dentist deputy designer detailer detective developer dietitian dietician director dishwasher dispatcher dispenser diver
  doctor doorman drafter draftsman draughtsman draughtsperson driller driver drayman dryliner economist editor educator electrician
  engineer entrepreneur erector estimator examiner executive expert expeditor fabricator facilitator farmhand fellow filler
  finisher firefighter fitter fixer florist foreman forester founder freelancer fundraiser ganger generalist glazier
  governess grader greenkeeper greeter groomer groundskeeper groundsman groundworker guard guide hairdresser hairstylist
  handler handyman headteacher helper host hostess housekeeper housemaid hygienist illustrator incharge inspector installer
  instructor intern interpreter interviewer investigator janitor jeweller joiner journalist journeyman keeper labourer
  laborer landscaper lawyer lead leader lecturer liaison librarian lieutenant lifeguard lineman linesman loader locksmith
  machinist maid maker manager marketer marshal mate mechanic mediator medic member mentor merchandiser midwife millwright
  miner moderator modeller musician nanny navigator negotiator notary nurse nutritionist officer operative operator
  optician optometrist orderly organiser organizer owner packer paralegal paramedic paraplanner partner pharmacist
  photographer physician physicist picker pilot pipefitter planner plasterer plater plumber podiatrist postman practitioner
  preparer presenter president principal processor producer professor programmer promoter proofreader proprietor
  psychiatrist publicist purchaser purser radiographer ranger realtor receptionist recruiter registrar rep reporter
  representative researcher resourcer rigger roofer roustabout runner salesman salesperson saleswoman scaffolder scheduler
  scientist seaman seamstress secretary sergeant server setter shopfitter shunter soldier solicitor sommelier sonographer
  sorter specialist sprayer statistician steward stewardess stocker stonemason storekeeper storeman storeperson strategist
  student stylist superintendent supervisor surgeon surveyor tailor teacher technician telemarketer teller tester therapist
  tiler toolmaker trader trainee trainer translator treasurer trucker tutor typist underwriter upholsterer valet valeter
  valuer veterinarian videographer volunteer waiter waitress warden warehouseman webmaster welder worker writer
  acupuncturist anesthetist barback bursar busser canvasser chambermaid chaplain childminder chiropodist
  chiropractor choreographer colorist colourist dancer doula dressmaker farrier footman geneticist
  geophysicist gunsmith horticulturist hospitalist insulator lagger masseur masseuse modeler mover
  orthodontist orthoptist orthotist paraprofessional perfusionist phlebotomist polisher presser prosthetist
  repairer scribe signaller steelfixer stenographer stevedore stockbroker telephonist transcriptionist wireman
  postdoc
  ceo cfo cto coo cio cmo ciso vp svp avp cna hca lpn lvn emt dba sre senco
  ingenieur ingenieurin berater beraterin referent referentin assistent assistentin arzt ärztin köchin kellner kellnerin
  erzieher erzieherin praktikant praktikantin werkstudent werkstudentin tischler schreiner lagerist inhaber
  ingénieur ingénieure développeur développeuse responsable directeur directrice chargé chargée comptable infirmier
  infirmière technicien technicienne vendeur vendeuse conducteur cuisinier cuisinière serveur serveuse assistante gestionnaire
  conseiller conseillère concepteur conceptrice animateur animatrice électricien plombier soignant soignante cariste
  magasinier mécanicien secrétaire stagiaire enseignant enseignante professeur avocat avocate analyste consultante soudeur
  préparateur préparatrice livreur manutentionnaire caissier caissière ouvrier employé employée menuisier hôtesse
  ingeniero ingeniera desarrollador desarrolladora programador programadora gerente jefe jefa directora contador contadora
  contable enfermero enfermera técnico técnica auxiliar asistente vendedor vendedora cocinero cocinera camarero camarera
  analista administrativo administrativa administrador administradora coordinador coordinadora supervisora operario operaria
  operador profesor profesora abogado abogada diseñador diseñadora electricista mecánico soldador encargado encargada
  recepcionista dependiente dependienta cajero cajera consultor consultora asesor asesora especialista médico médica chofer
  mozo peón repartidor repartidora limpiador limpiadora carretillero fontanero albañil ayudante cuidador cuidadora
  engenheiro engenheira desenvolvedor desenvolvedora enfermeiro enfermeira motorista assistente coordenador coordenadora
  diretor diretora estagiário estagiária cozinheiro cozinheira eletricista professora advogado advogada contabilista
  ingegnere sviluppatore responsabile impiegato impiegata infermiere infermiera contabile operaio operatore cuoco cameriere
  cameriera autista magazziniere addetto addetta direttore consulente elettricista insegnante commesso commessa
  verpleegkundige ontwikkelaar adviseur docent boekhouder timmerman lasser
  sjuksköterska undersköterska ingenjör utvecklare lärare sykepleier sygeplejerske ingeniør utvikler udvikler
  inżynier kierownik specjalista specjalistka programista kierowca księgowa księgowy pielęgniarka magazynier pracownik
  sprzedawca elektryk spawacz asystent asystentka mechanik nauczyciel kucharz
  mühendis mühendisi müdür müdürü uzman uzmanı yönetici yöneticisi geliştirici sorumlusu öğretmen öğretmeni hemşire
  muhasebeci teknisyen teknisyeni danışmanı stajyer şoför inginer asistent șofer contabil
  менеджер инженер бухгалтер водитель разработчик специалист директор медсестра
`);

/** Compounds and learned words that end like a role. */
export const roleEnding =
  /.(?:ologist|therapist|trician|tician|worker|keeper|monger|person|leiter|entwickler|techniker|ingenieur|mechaniker|troniker|elektriker|arbeiter|pfleger|fahrer|halter|berater|fuhrer|lehrer|verkaufer|helfer|monteur|kaufmann|kauffrau|fachmann|fachfrau|fachkraft|schwester|angestellter?|medewerker)(?:in)?$|^(?:leiter|entwickler|techniker|mechaniker|elektriker|fahrer|lehrer|verkaufer|monteur|kaufmann|kauffrau|fachkraft|medewerker)(?:in)?$/;

/** Roles that are as often somebody's surname. */
export const tradeSurnames = wordSet(`
  baker barber butcher butler carpenter cook dean farmer gardener groom hand head judge mason master matron painter porter
  printer sister turner koch
`);

/** Words that turn up in titles more often than in employers' names. */
export const titleWords = wordSet(`
  senior junior chief graduate professional staff support sales admin tech internship resident rn pa security model
`);

/** What says how a job was held, and nothing about what it was. */
export const contractTerms = phraseSet(`
  full time, part time, permanent, temporary, temp, contract, fixed term, casual, seasonal, remote, hybrid, on-site,
  onsite, maternity cover, agency, nights, vollzeit, teilzeit, cdi, cdd, present, current
`);
