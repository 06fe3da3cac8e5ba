import { phraseSet, wordSet } from '../text';

/** The nouns that say what a section is about. */
export const headingNouns = {
  references: wordSet(
    `references referees referee reference referenzen referencias referências referenze referenties referencje referanslar recommendations testimonials`,
  ),
  contact: wordSet(
    `contact contacts particulars kontakt kontaktdaten coordonnées contacto contato contatti personalia iletişim persönliches контакты 基本信息 个人信息 联系方式 基本資料 基本情報 인적사항`,
  ),
  summary: wordSet(
    `summary profile objective objectives statement overview introduction synopsis about bio profil kurzprofil zusammenfassung objectif perfil resumen extracto objetivo resumo profilo profiel özet podsumowanie 自我评价 个人简介 職務要約 자기소개`,
  ),
  experience: wordSet(
    `experience experiences employment employments jobs positions posts appointments placements assignments berufserfahrung berufserfahrungen erfahrung arbeitserfahrung berufspraxis werdegang expérience expériences parcours experiencia experiências esperienza esperienze werkervaring ervaring doświadczenie deneyim deneyimi arbetslivserfarenhet erhvervserfaring arbeidserfaring experiență опыт 工作经历 工作经验 工作經歷 工作經驗 職歴 職務経歴 경력 경력사항`,
  ),
  education: wordSet(
    `education qualifications qualification academics academia schooling studies ausbildung bildung bildungsweg schulbildung berufsausbildung studium formation formations études diplômes educación formación estudios educação formação escolaridade istruzione formazione opleiding opleidingen wykształcenie edukacja eğitim utbildning uddannelse utdanning educație образование 教育背景 教育经历 學歷 学歴 학력 학력사항`,
  ),
  skills: wordSet(
    `skills skill skillset competencies competences competence competency expertise strengths abilities proficiencies proficiency capabilities specialties specialities specialisms specialisations specializations technologies tools toolkit toolbox stack knowledge attributes qualities kenntnisse qualifikationen fähigkeiten kompetenzen fachkenntnisse stärken aptitudes habilidades competencias conocimientos conhecimentos competenze capacità conoscenze capacidades vaardigheden competenties umiejętności beceriler yetenekler yetkinlikler färdigheter kompetenser kompetencer ferdigheter competențe abilități навыки 技能 专业技能 專業技能 スキル 기술 보유기술`,
  ),
  languages: wordSet(
    `languages language sprachen sprachkenntnisse langues idiomas línguas lingue talen talenkennis języki diller språk sprog limbi языки`,
  ),
  certificates: wordSet(
    `certifications certification certificates licences licenses licensure tickets cards accreditations credentials registrations endorsements courses training trainings cpd zertifikate zertifizierungen weiterbildung weiterbildungen certificats certificaciones certificados certificações cursos certificazioni cursussen certyfikaty kursy uprawnienia sertifikalar`,
  ),
  projects: wordSet(
    `projects projekte projets proyectos projetos progetti projecten projeler`,
  ),
  interests: wordSet(
    `interests hobbies hobby pastimes interessen hobbys loisirs intérêt intérêts intereses aficiones interesses interessi zainteresowania hobiler`,
  ),
  other: wordSet(
    `awards honors honours achievements accomplishments publications presentations talks patents conferences memberships affiliations associations activities volunteering declaration availability miscellaneous coursework auszeichnungen publikationen ehrenamt bénévolat premios publicaciones logros voluntariado`,
  ),
};

export type HeadingKind = keyof typeof headingNouns;

/** Words that may stand beside those nouns. */
export const headingModifiers = wordSet(`
  and of my me the in key core main top relevant related selected recent previous other additional further professional
  personal technical work working career history background areas area details information info highlights record set
  clinical nursing teaching driving industry industrial trade practical research academic educational executive
  computer it digital software soft hard transferable interpersonal special specialist general job tech language
  foreign known spoken character licence license development leadership management communication organisational
  organizational social business legal culinary military international current earlier notable major continued cont held recognition
  sales kitchen care office systems equipment engineering accounting financial medical hospitality laboratory
  extracurricular extra curricular community vocational site design programming gulf overseas abroad local past prior present
  und berufliche beruflicher persönliche weitere besondere edv technische fachliche schulische
  et de d informations información centres professionnel professionnelle professionnelles techniques informatiques personnelles clés
  y e laboral profesional profesionales profissional profissionais académica técnicas personales
  professionale professionali lavorativa lavorative tecniche en zawodowe obce iş teknik yabancı bilgileri profesională работы ключевые
`);

/** Headings that their nouns would misplace, or that have none. */
export const headingPhrases: Partial<Record<HeadingKind, Set<string>>> = {
  contact: phraseSet(
    `personal details, personal information, personal info, personal data, personal dossier, personal, details, basic information, candidate details, candidate information, applicant details, get in touch, reach me, find me, how to reach me, links, profiles, social, online, persönliche daten, persönliche angaben, zur person, informations personnelles, état civil, datos personales, información personal, información de contacto, datos de contacto, dados pessoais, informazioni personali, dati personali, persoonlijke gegevens, dane osobowe, dane kontaktowe, kişisel bilgiler`,
  ),
  summary: phraseSet(
    `who i am, summary of qualifications, qualifications summary, highlights of qualifications, experience summary, highlights, career highlights, über mich, à propos, à propos de moi, sobre mí, sobre mim, acerca de mí, chi sono, over mij, o mnie, hakkımda`,
  ),
  experience: phraseSet(
    `career, work history, career history, job history, professional history, professional background, work background, career to date, career path, career record, work record, driving history, where i have worked, where i've worked, current role, current post, present post, previous roles, earlier career, sea service, internships, military service, historial laboral, trayectoria profesional, histórico profissional, berufliche laufbahn`,
  ),
  education: phraseSet(
    `academic background, educational background, academic history, academic record, academic details, academic profile, educational details, educational attainment, educational history`,
  ),
  skills: phraseSet(
    `programming languages, languages and tools, languages and frameworks, languages and technologies, equipment operated, equipment handled, machines operated, procedures performed, practical procedures, clinical procedures, experienced in, areas of exposure, technical summary, technical profile, computer literacy, what i do, what i can do, what i bring, what i offer, what i am good at, what i'm good at, good at, practice areas, areas of practice, informatique, informática, savoir-faire, outils, logiciels, herramientas`,
  ),
  languages: phraseSet(
    `language skills, language proficiency, language competencies, linguistic skills, mother tongue, mother tongue(s), other language(s), compétences linguistiques, competenze linguistiche`,
  ),
  certificates: phraseSet(
    `professional development, continuing professional development, continuing education, professional registration, registration`,
  ),
  references: phraseSet(
    `emergency contact, emergency contact details, next of kin, in case of emergency, your consultant, consultant details, consultant contact, agency contact, agency details, recruiter contact`,
  ),
  interests: phraseSet(
    `outside work, outside of work, spare time, in my spare time, free time`,
  ),
  other: phraseSet(
    `volunteer, volunteer experience, volunteering experience, voluntary experience, volunteer work, voluntary work, community service, community involvement, additional information, other information, further information, additional, other, sonstiges`,
  ),
};

/** Words that tell a heading's subject only once its styling has shown it to be one. */
export const headingHints: [HeadingKind, RegExp][] = [
  ['references', /vouch|recommend/i],
  ['contact', /hold of me|reach me|in touch/i],
  ['other', /volunt|communit/i],
  ['interests', /outside|away from|beyond|time\b/i],
  [
    'skills',
    /can do|good at|\bI (?:bring|offer|know|do)\b|^(?:software|systems|equipment|machinery|technical|programming|IT)$/i,
  ],
  ['education', /^(?:school|college)s?\b|academic|studied/i],
  [
    'experience',
    /\b(?:work(?:ing|ed)?|career|roles|posts|job|track record)\b/i,
  ],
];

/** What a resume calls itself. */
export const resumeTitle =
  /(?<![\p{L}@./])(?:curr[ií]cul[ou]m?(?:\s?vitae?)?|r[eé]sum[eé]|c\.?v\.?|bio[- ]?data|lebenslauf|hoja de vida|özgeçmiş|życiorys|резюме|(?:个人|個人)?(?:简历|簡歷|履歷表?)|履歴書|職務経歴書|이력서|europass|candidate (?:profile|summary|submission))(?![\p{L}@])/iu;
