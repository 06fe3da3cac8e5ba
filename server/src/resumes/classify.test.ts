import { expect, test } from 'vitest';
import { parseTyped } from './testing/parseTyped';

const letterhead = '# Gemma Hartley\nYork | 07700 900118 | gem@example.com';

test.each(
  Object.entries({
    'a cover letter': `${letterhead}\nDear Ms Marsh,\nPlease find my CV attached. Since 2019 I have worked as a Ward Clerk at Pellam Hospital. From 2015 to 2019 I was with Orlan as a Receptionist.\n### Key skills\n• Audio typing\nYours sincerely,\nGemma Hartley`,
    'an advert':
      '# Ward Clerk\nPellam Hospital\n## Summary\nWe are looking for a clerk.\n## Experience\n• Two years in an office\n## Skills\n• Typing\n## Education\n• GCSEs\n## Benefits\n• Pension\nContact Helen Marsh, helen@example.com',
    'a bare job specification':
      '# Ward Clerk\nLocation: York\nSalary: £24,000\n## Responsibilities\n• Filing\n## Requirements\n• Typing\n## Experience\n• 2 years\n## Education\n• GCSEs\n## Skills\n• Word',
    'a reference': `${letterhead}\nTo whom it may concern\nI have known Paul Reeve for six years. From 2018 to 2024 he worked as a Porter at Pellam Hospital, where he did well.\nYours faithfully`,
    'an invoice': `# Invoice 0042\n${letterhead}\nSite labourer\tMay 2026 - June 2026\t£900\nTotal due £900`,
    'a contract': `# Contract of Employment\nName: Gemma Hartley\nJob title: Ward Clerk\n## Employment\nThe employee shall start on 4 May 2026.\n## Training\nThis agreement covers training.`,
    'interview notes':
      '# Interview notes\nCandidate: Gemma Hartley\nInterviewer: Helen Marsh\n## Experience\nGood answers.\n## Skills\nTyping is slow.\n## Summary\nSecond interview.',
    'advice on resumes':
      '# How to write your CV\n## Profile\nKeep it short.\n## Experience\nStart with your latest job.\n## Education\nList your grades.\n## Skills\nBe specific.',
  }),
)('%s is not a resume, and none of its fields is trusted', (_, text) => {
  const { isResume, fields } = parseTyped(text, { fileName: 'CV.docx' });
  expect(isResume).toBe(false);
  expect(
    Object.values(fields).filter(field => field.confidence >= 0.5),
  ).toEqual([]);
});

test.each(
  Object.entries({
    'without headings':
      'Gemma Hartley\n07700 900118\n\n2019 - now Cleaner, Pellam Hospital\n2015 - 2019 Packer, Orlan',
    "a school leaver's": `${letterhead}\n## Education\nExe School, 8 GCSEs\n## Interests\nNetball`,
    'only contact details and skills':
      'Jane Doe\nEmail: jane@example.com\nSkills: Java, Python',
    'made anonymous':
      '# Candidate 4471\n## Profile\nA steady hand.\n## Experience\nWelder, Orlan, 2019 - 2024\n## Skills\nMIG',
    'behind its cover letter': `Dear Ms Marsh,\nI hope that you will consider me.\nYours sincerely\n${letterhead}\n## Experience\nWelder, Orlan, 2019 - 2024\n## Skills\nMIG`,
    'in a language without word lists':
      '# Aino Virtanen\naino@example.com\n## Työkokemus\n2019 - 2024 Sairaanhoitaja, Orlan Oy\n2015 - 2019 Lähihoitaja, Brixley Oy\n## Koulutus\n2011 - 2015 Exe AMK',
  }),
)('knows a resume that is %s', (_, text) => {
  expect(parseTyped(text).isResume).toBe(true);
});

test.each([
  ['Gemma_Hartley_CV.docx', true],
  ['Contact details.docx', false],
])(
  'classifies a document without sections by its file name %s',
  (fileName, expected) => {
    expect(parseTyped(letterhead, { fileName }).isResume).toBe(expected);
  },
);

test.each([
  [
    'Chinese',
    '# 张伟\n电话：138 0013 8000\n## 工作经历\n华东物流\t司机\n## 教育背景\n南京职业学院',
  ],
  [
    'Japanese',
    '# 履歴書\n氏名\t高橋 美咲\n電話\t090-1234-5678\n## 学歴\n東京看護学校\n## 職歴\n中央病院',
  ],
  [
    'Korean',
    '# 박지훈\n전화: 010-1234-5678\n## 경력\n한빛전자\n## 학력\n부산대학교',
  ],
])('a resume written in %s is a resume', (_language, text) => {
  expect(parseTyped(text).isResume).toBe(true);
});
