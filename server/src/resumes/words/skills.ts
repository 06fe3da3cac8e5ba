const list = (items: string): string[] =>
  items.split(',').map(item => item.trim());

/** Products, standards and tickets, whose names mean nothing else. */
export const tools = list(`
  Microsoft Office, MS Office, Office 365, Microsoft 365, Microsoft Excel, MS Excel, Microsoft Word, MS Word, Microsoft Outlook,
  MS Outlook, Microsoft Access, Microsoft Teams, Microsoft Project, MS Project, PowerPoint, SharePoint, Visio, Google Workspace,
  Google Sheets, Google Analytics, Google Ads, Power BI, Power Query, Tableau, Qlik, VBA, Salesforce, HubSpot, Zendesk, Zoho,
  Dynamics 365, ServiceNow, Mailchimp, Marketo, Hootsuite, Shopify, WordPress, Jira, Trello, SAP, NetSuite, QuickBooks, Xero,
  MYOB, Sage 50, Sage 200, Tally ERP, DATEV, Hyperion, PeopleSoft, SuccessFactors, BambooHR, ADP, Kronos, IFRS, GAAP, SOX, VAT,
  GST, TDS, PAYE, AML, KYC, GDPR, HIPAA, TUPE, FP&A, CRM, ERP, HRIS, SEO, PPC, POS, EPOS, LexisNexis, Westlaw,
  Photoshop, Adobe Photoshop, Adobe Illustrator, InDesign, Lightroom, Premiere Pro, After Effects, Adobe After Effects, Adobe XD,
  Adobe Creative Suite, Final Cut Pro, Figma, Canva, Autodesk Maya, Cinema 4D, 3ds Max, SketchUp, AutoCAD, Civil 3D, Revit,
  SolidWorks, CATIA, Creo, ANSYS, ETABS, STAAD, Tekla, Navisworks, MicroStation, Primavera, ArcGIS, QGIS, GIS, BIM, CAD, CNC,
  MATLAB, Simulink, LabVIEW, SPSS, Stata, Minitab, PLC, SCADA, HMI, VFD, BMS, HVAC, CCTV, CMMS, GD&T, FMEA, NDT, Fanuc,
  Mastercam, ISO 9001, ISO 14001, ISO 27001, ISO 45001, Six Sigma, Lean Six Sigma, Kaizen, 5S, GMP, HPLC, PCR, PRINCE2, ITIL,
  Scrum, Kanban, NEBOSH, IOSH, OSHA, COSHH, HACCP, ServSafe, CSCS, CPCS, SMSTS, SSSTS, IPAF, PASMA, 18th Edition, PAT testing,
  MIG welding, TIG welding, MIG, TIG, Driver CPC, ADR, HIAB, Hazmat, ELD, WMS, TMS, RF scanners, VNA, BLS, ACLS, PALS, CPR, ECG,
  EKG, EMR, EHR, Cerner, Meditech, EMIS, SystmOne, ICD-10, CBT, TEFL, CELTA, EYFS, Moodle, Google Classroom, Opera PMS,
  JavaScript, TypeScript, Python, C++, C#, .NET, ASP.NET, PHP, Perl, Kotlin, Scala, Golang, Objective-C, Haskell, COBOL, SQL,
  NoSQL, T-SQL, PL/SQL, SQL Server, MySQL, PostgreSQL, SQLite, MongoDB, Redis, Elasticsearch, DynamoDB, BigQuery, Databricks,
  HTML, HTML5, CSS, CSS3, XML, GraphQL, Node.js, React.js, React Native, Next.js, Vue.js, Angular.js, AngularJS, jQuery, Redux,
  Django, FastAPI, Laravel, Symfony, Ruby on Rails, Spring Boot, JUnit, Webpack, AWS, Azure, GCP, Google Cloud, Docker,
  Kubernetes, Terraform, Ansible, Git, GitLab, CI/CD, DevOps, Linux, Unix, macOS, iOS, Android, Android Studio, Xcode,
  Windows Server, Active Directory, PowerShell, VMware, Citrix, TCP/IP, Nginx, RabbitMQ, Hadoop, Apache Spark, PySpark,
  TensorFlow, PyTorch, scikit-learn, NumPy, Splunk, Grafana, ETL
`);

/** Tools whose names are also words, people or places. */
export const lookalikeTools = list(`
  Excel, Word, Outlook, Access, Teams, Publisher, Windows, Slack, Zoom, Notion, Asana, Confluence, Sage, Tally, Oracle, Workday,
  Concur, Epic, Opera, Illustrator, Sketch, Maya, Blender, Unity, Rhino, Inventor, Java, Go, Rust, Ruby, Swift, Dart, Julia, R, C,
  React, Angular, Vue, Spring, Flask, Rails, Express, Flutter, Bootstrap, Hibernate, Spark, Hive, Kafka, Airflow, Snowflake,
  Pandas, Jenkins, Puppet, Bash, Jest, Cypress, Selenium, Looker, SAS, Agile, Lean
`);

/** What people do, trade by trade. */
export const practices = list(`
  accounts payable, accounts receivable, bank reconciliation, bookkeeping, budgeting, forecasting, cash flow forecasting,
  credit control, financial reporting, financial analysis, financial modelling, financial modeling, management accounts,
  month-end close, payroll, invoicing, internal audit, external audit, auditing, tax compliance, tax returns, VAT returns,
  treasury management, variance analysis, cost control, cost accounting, general ledger, purchase ledger, sales ledger,
  statutory accounts, risk management, underwriting, claims handling, credit analysis, debt recovery, due diligence,
  patient care, patient assessment, patient education, care planning, wound care, triage, phlebotomy, venepuncture,
  cannulation, catheterisation, catheter care, IV therapy, medication administration, medicines management, infection control,
  vital signs, palliative care, end of life care, dementia care, elderly care, personal care, critical care, telemetry,
  discharge planning, clinical audit, moving and handling, manual handling, first aid, safeguarding, basic life support,
  tube feeding, PEG feeding, tracheostomy care, rehabilitation, manual therapy, dispensing, radiography, medical coding,
  medical billing, medical terminology, counselling, counseling, crisis intervention, de-escalation, case management, childcare,
  lesson planning, curriculum design, curriculum development, classroom management, behaviour management, behavior management,
  differentiation, phonics, pastoral care, special educational needs, tutoring, mentoring, coaching, instructional design,
  route planning, load securing, load securement, multi-drop, defensive driving, vehicle checks, pre-trip inspections, tachograph,
  digital tachograph, tail-lift, forklift, forklift operation, forklift driving, reach truck, counterbalance, pallet jack,
  order picking, picking and packing, goods in, stock control, stock taking, stocktaking, stock rotation, inventory control,
  inventory management, cycle counting, shipping and receiving, loading and unloading, fleet management, transport planning,
  freight forwarding, customs clearance, supply chain management, demand planning, procurement, purchasing, vendor management,
  supplier management, warehouse management, production planning, fault finding, troubleshooting, preventive maintenance,
  preventative maintenance, planned maintenance, inspection and testing, panel wiring, electrical installation, commissioning,
  emergency lighting, fire alarms, switchgear, solar PV, EV charging, plumbing, pipefitting, pipework, boiler servicing,
  central heating, refrigeration, air conditioning, welding, brazing, soldering, fabrication, machining, sheet metal, hydraulics,
  pneumatics, calibration, diagnostics, blueprint reading, technical drawing, carpentry, joinery, bricklaying, plastering,
  tiling, roofing, scaffolding, rigging, formwork, groundworks, drylining, painting and decorating, landscaping, setting out,
  surveying, estimating, site management, temporary works, structural analysis, finite element analysis, risk assessment,
  risk assessments, method statements, health and safety, quality control, quality assurance, root cause analysis,
  lean manufacturing, continuous improvement, process improvement, menu planning, menu development, food safety, food hygiene,
  food preparation, meal preparation, food costing, allergen management, fine dining, butchery, pastry, banqueting, bartending,
  mixology, silver service, housekeeping, rostering, cash handling, visual merchandising, merchandising, loss prevention,
  upselling, customer service, customer support, complaint handling, account management, key account management,
  business development, lead generation, cold calling, telesales, B2B sales, negotiation, contract negotiation, tendering,
  bid writing, category management, market research, digital marketing, email marketing, content marketing, trade marketing,
  social media, brand management, copywriting, proofreading, public relations, fundraising, event planning, event management,
  graphic design, web design, UX design, user research, prototyping, wireframing, video editing, motion graphics, storyboarding,
  data entry, diary management, calendar management, minute taking, audio typing, travel coordination, record keeping,
  office management, document control, report writing, talent acquisition, onboarding, employee relations, employment law,
  performance management, workforce planning, learning and development, conveyancing, litigation, commercial litigation,
  contract drafting, legal research, legal drafting, mediation, arbitration, advocacy, probate, regulatory compliance,
  access control, conflict resolution, incident reporting, project management, programme management, product management,
  change management, stakeholder management, contract management, people management, team leadership, staff training,
  strategic planning, business analysis, public speaking, time management, problem solving, data analysis, data visualisation,
  data visualization, machine learning, deep learning, web development, test automation, unit testing, microservices,
  network security, penetration testing, technical support, research and development, mergers and acquisitions
`);
