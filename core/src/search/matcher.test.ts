import { describe, expect, it } from 'vitest';
import { blankDocument } from './document';
import { matchTier } from './matcher';
import { packWords } from './packedWords';
import { parseQuery } from './query';
import { tokenizeDocument } from './tokenize';

/** Also asserts that `packedLongText` gives the same tier. */
function getTier(typed, fields) {
  const { query } = parseQuery(typed);
  const document = { ...blankDocument, ...fields };
  const tier = matchTier(query, tokenizeDocument(document));
  const packed = {
    ...tokenizeDocument({ ...document, longText: null }),
    packedLongText: packWords(document.longText ?? ''),
  };
  expect(matchTier(query, packed)).toBe(tier);
  return tier;
}

function record(fields, { finds = [], misses = [] }) {
  describe(JSON.stringify(fields), () => {
    it.each(finds)('is found by %s', typed =>
      expect(getTier(typed, fields)).not.toBeNull(),
    );
    it.each(misses)('is not found by %s', typed =>
      expect(getTier(typed, fields)).toBeNull(),
    );
  });
}

// prettier-ignore
describe('cleaning', () => {
  record({ name: 'Jürgen Müller' }, { finds: ['MULLER', 'mu\u0308ller', 'mul\u00adler', 'mul\u200bler'], misses: ['mueller'] });
  record({ name: 'Þóra Guðrún Işık' }, { finds: ['"thora gudrun isik"', 'İŞIK'] });
  record({ name: 'Bjorn Coeur' }, { finds: ['«Bjørn\u00a0Cœur»', '„bjorn\tcoeur“'] });
  record({ title: 'Oﬃce lead, Excel™' }, { finds: ['office', 'ｅｘｃｅｌ'], misses: ['lead —office', 'lead −office'] });
  record({ name: 'किरण शर्मा' }, { finds: ['"शर्मा"'], misses: ['"करण"'] });
});

// prettier-ignore
describe('scripts without spaces', () => {
  record({ location: '東京都渋谷区' }, { finds: ['東京', '渋谷', '東京都渋谷区'], misses: ['東区', 'NOT 渋谷'] });
  record({ longText: '五年Java开发经验，熟悉C++和シニアエンジニア' }, { finds: ['java', '开发', 'c++', 'エンジニア'], misses: ['发开', '"c"'] });
});

// prettier-ignore
describe('operators', () => {
  record({ skills: ['Audit', 'Tax'] }, {
    finds: ['audit tax', 'audit & tax', 'audit&&tax', 'audit&tax', '+audit +tax', 'vat|tax', 'vat || tax', 'vat, tax', 'vat AND/OR tax',
      'audit, not vat', 'audit, -vat', 'audit - tax', 'NOT NOT tax', 'NOT -tax', 'audit OR vat NOT tax', 'vat OR NOT ifrs', 'vat AND OR tax',
      'vat, ifrs, or tax', 'tax -(vat OR ifrs)', 'tax -title:audit', 'NOT (vat tax)', 'aud*', 'au*dit', '*tax', 'tax -/ audit'],
    misses: ['audit vat', 'audit, not tax', 'audit, -tax', 'vat, and tax', 'vat OR AND tax', 'NOT tax', 'audit -"tax"', 'audit -(vat OR tax)',
      '(audit OR vat) NOT tax', 'audit -skill:tax', 'au*', '"aud"*', '"audit tax"', '"audit or tax"', 'NOT(tax)', '(audit)-tax'],
  });
  record({ title: 'Not for Profit Fundraiser', location: 'Salem, OR' }, {
    finds: ['"not"', '"not for profit"', 'not-for-profit', 'location:OR', '"profit fund*"', 'NOT'],
    misses: ['"and"', 'and', '"prof* fundraiser"'],
  });
  record({}, { finds: ['', '  ', 'NOT tax', '-title:tax', '()', 'AND OR', '""', '*', '@', 'title:'] });
});

// prettier-ignore
describe('fields', () => {
  record({ name: 'Ida York', title: 'Tax Partner', location: 'Bath', company: 'Norvale', skills: ['VAT'], tags: ['Hot'], emails: ['ida.y@mail.test'] }, {
    finds: ['NAME:york', 'title: "tax partner"', 'title:(audit OR tax)', 'intitle:tax', 'company:norvale', 'tag:hot', 'tags:vat', 'skill:vat',
      'title:(audit OR location:bath)', 'title:-york', 'email:ida', 'email:mail.test', 'bath:norvale', 'hot',
      'site:https://a.test/in?x=1&y=2 tax', '-inurl:tax tax', 'filetype:(pdf OR doc) tax', '(site:a.test OR site:b.test) tax', 'vat NOT site:a.test tax'],
    misses: ['location:york', 'skills:hot', 'title:(york OR bath)', 'name:yor', 'mail', 'phone:ida', 'colour:tax'],
  });
});

// prettier-ignore
describe('words', () => {
  record({ skills: ['TypeScript'] }, { finds: ['"type script"', 'type*'], misses: ['type', 'type script'] });
  record({ skills: ['C/C++17'] }, { finds: ['c', 'C++'], misses: ['c#', 'c+'] });
  record({ skills: ['F#', 'Notepad++'] }, { finds: ['f#', 'notepad'], misses: ['f'] });
  record({ skills: ['VB.NET'] }, { finds: ['.net', 'vb', 'vb.net', 'vbnet'], misses: ['net', 'net*'] });
  record({ title: 'Net Revenue.Network' }, { finds: ['net', 'network'], misses: ['.net'] });
  record({ title: 'FP&A Lead' }, { finds: ['fp&a', '"FP&A lead"'], misses: ['fp', 'a', 'fp & a'] });
  record({ title: 'Oil&Gas, Food & Drink' }, { finds: ['"oil and gas"', '"food&drink"', '"and"', 'oil&drink'] });
  for (const title of ['Front-End', 'Frontend', 'Front End']) {
    record({ title }, { finds: ['front-end', 'frontend', '"front end"'] });
  }
  record({ skills: ['Vue.js'] }, { finds: ['vue', 'vuejs'], misses: ['vuej*'] });
  record({ skills: ['VueJS'] }, { finds: ['vue.js'], misses: ['vue'] });
  record({ title: 'Go To Market Lead' }, { finds: ['gotomarket'], misses: ['gotomarketlead', '"market to"'] });
  record({ longText: 'Ran e-commerce and back\noffice work' }, {
    finds: ['ecommerce', '"back office"', 'back-office', 'comm*'],
    misses: ['backoffice', 'title:ecommerce', 'NOT office', '"work ecommerce"', '"office back"', 'merce', 'mer*', 'offic'],
  });
  record({ longText: 'NoSQL, then SQL in VueJS & ASP.NET, C++ and Zoë’s' }, {
    finds: ['sql', 'nosql', 'vue.js', '"vuejs and asp.net"', 'aspnet', '.net', 'c++', 'zoe', '"in vue*"'],
    misses: ['vue', 'net', 'c', 'c#'],
  });
});

// prettier-ignore
describe('emails and phones', () => {
  record({ emails: ['rosanne@mail.test', 'R_Vale+cv@work.test'] }, {
    finds: ['rosanne@', 'rosanne@ma', '@work.test', 'r_vale+cv@work.test', '<rosanne@mail.test>', '"rosanne@mail.test"', '*@mail.test', 'vale'],
    misses: ['anne@mail.test', '@test', '-@work', 'name:rosanne@mail.test'],
  });
  record({ phones: ['+441614960555', '+12025550188'] }, {
    finds: ['0161 496 0555', '(0161) 496-0555', '+44 (0)161 496 0555', '(+44) 161/496.0555', '011 44 161 496 0555', '0044 161 496', '(202) 555-0188',
      '"202 555 0188"', '(960555 OR x)', 'phone:555', 'phone:(202) 555', 'phone:(999 OR 01 88)', 'phone: 496'],
    misses: ['60555', 'phone:55', '-960555', 'title:960555', '0161 496 0556', '000000'],
  });
  record({ phones: ['+441174960555'] }, { finds: ['0117 496 0555'] });
  record({ skills: ['ISO 27001', 'ISO 22301'] }, { finds: ['iso 22301 27001'], misses: ['phone:27001', '"27001 22301"'] });
});

// prettier-ignore
describe('while typing', () => {
  record({ name: "Andrea D'Souza", skills: ['Payroll'] }, {
    finds: ['and', 'an sou', 'dsou', "d'so", 'andrea s', 's andr', 'payroll andr', 'andr AND', 'OR andr', 'andr NOT', 'andr title:', 'andr ()', 'an*',
      '"andrea d', 'NOT andr', 'payroll NOT AND andrea'],
    misses: ['a', 'payroll a', 'payroll andrea s', 'payr', 'ndrea', '"andr"', '(andr)', 'andr AND payroll', 'andr OR x', 'andr pay*', 'andr -x'],
  });
});

describe('tiers', () => {
  it.each([
    ['ruby', { name: 'Ruby Hale', skills: ['Ruby'] }, 'name'],
    ['ruby', { name: 'Rubylyn Go', skills: ['Ruby'] }, 'fields'],
    ['ruby', { name: 'Rubylyn Go', longText: 'Ruby' }, 'partialName'],
    ['ruby', { longText: 'Ruby' }, 'longText'],
    ['hale ruby', { name: 'Al Hale', skills: ['Ruby'] }, 'fields'],
    ['hale ruby', { name: 'Al Hale', longText: 'Ruby' }, 'longText'],
    ['hale OR NOT ruby', { name: 'Al Hale' }, 'name'],
    ['hale OR NOT ruby', { name: 'Al Moss' }, 'fields'],
  ])('%s finds %j by %s', (typed, fields, tier) =>
    expect(getTier(typed, fields)).toBe(tier),
  );
});
