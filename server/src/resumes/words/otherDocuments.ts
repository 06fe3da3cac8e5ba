/** Wording of the other papers that reach an agency. Resumes use some of it too, so no one phrase decides. */
export const otherDocumentPhrases = new RegExp(
  `\\b(?:${[
    // Job descriptions and adverts
    'the (?:successful|ideal|right) (?:candidate|applicant)|you will|you.ll|we are (?:looking|seeking|hiring|recruiting)|we offer|how to apply|to apply|about (?:the role|the company|us|you)|closing date|person specification|send your|equal opportunit(?:y|ies) employer|join our|essential criteria|desirable|post ?holder|reports to|competitive salary|ihre aufgaben|wir bieten|nous recherchons|se ofrece',
    // Invoices, payslips and timesheets
    'invoice (?:no|number|date)|bill to|sub-?total|(?:total|amount|balance) due|payment terms|sort code|net pay|gross pay|tax code|week ending|total hours',
    // Contracts, offers, references, certificates and notes
    'this agreement|the employee|shall|pleased to offer|to certify that|has successfully completed|to whom it may concern|i (?:highly |strongly )?recommend|i have known|interviewer|action items',
  ].join('|')})\\b`,
  'gi',
);

/** What those papers call themselves in their opening lines. */
export const otherDocumentTitle =
  /^(?:(?:tax |vat |pro forma )?invoice|rechnung|facture|factura|receipt|quotation|purchase order|remittance advice|pay ?slip|(?:\w+ )?time ?sheet|(?:job|role|position) (?:description|specification|advert\w*|posting|profile)|vacancy|certificate of \w+|cover(?:ing)? letter|(?:offer|reference|recommendation|resignation) letter|letter of \w+|(?:contract|offer) of employment|employment (?:contract|agreement|reference)|terms (?:of business|and conditions)|interview (?:notes|feedback|schedule|scorecard)|(?:academic |official )?transcript|(?:meeting )?(?:minutes|agenda)|reference (?:request|check)|privacy (?:notice|policy))(?: form)?(?:$| ?[:#\t–-]| no\b| \S*\d)/i;

export const letterOpening =
  /^(?:dear|to whom it may|sehr geehrte|madame, monsieur|estimad[oa]|prezad[oa]|gentile|geachte)/i;
export const letterClosing =
  /^(?:yours (?:sincerely|faithfully|truly)|sincerely|(?:kind|best|warm) regards|regards|mit freundlichen|cordialement|atentamente)/i;
