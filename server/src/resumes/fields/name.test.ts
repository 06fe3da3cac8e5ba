import { expect, test } from 'vitest';
import { parseTop } from '../testing/parseTyped';

test.each([
  ['# Dr. Amara N. Okonjo, PhD, MPH', 'Amara', 'Okonjo'],
  ['# SOBCZAK Agnieszka', 'Agnieszka', 'Sobczak'],
  ['# Hartley, Gemma Louise', 'Gemma Louise', 'Hartley'],
  ["# ROSS McKAY-O'NEILL", 'Ross', "McKay-O'Neill"],
  ['# Robert "Bobby" Tranter III', 'Robert', 'Tranter'],
  ['# Alex Moreau (they/them)', 'Alex', 'Moreau'],
  ['# Alex Moreau she/her', 'Alex', 'Moreau'],
  ['# Gemma Hartley BA (Hons) MCSP', 'Gemma', 'Hartley'],
  ['# Gemma Hartley, Assoc CIPD', 'Gemma', 'Hartley'],
  ['# Gemma Hartley RN, BSN, CEN', 'Gemma', 'Hartley'],
  ['# Gemma Hartley MRCVS', 'Gemma', 'Hartley'],
  ['# Carlos Alberto Gómez Iturbe', 'Carlos Alberto', 'Gómez Iturbe'],
  ['# Ana Paula dos Santos', 'Ana Paula', 'dos Santos'],
  ['# Tran Thi Hoa', 'Thi Hoa', 'Tran'],
  ['# WANG Xiaoming 王小明', 'Xiaoming', 'Wang'],
  ['# Sgt. Paul Reeve (Ret.)', 'Paul', 'Reeve'],
  ['# Kim Bailey', 'Kim', 'Bailey'],
  ['# Lee Mason', 'Lee', 'Mason'],
  ['# Farah binti Ismail', 'Farah', 'binti Ismail'],
  ['# Олена Ковальчук', 'Олена', 'Ковальчук'],
  ['# İPEK ÇELİK', 'İpek', 'Çelik'],
  ['# G E M M A   H A R T L E Y', 'Gemma', 'Hartley'],
  ['# G E M M A H A R T L E Y\ngemma.hartley@example.com', 'Gemma', 'Hartley'],
  ['# Minnie Driver\nBus Driver', 'Minnie', 'Driver'],
  ['# Florence Kent\nYork', 'Florence', 'Kent'],
  ['# Thandeka House\nthandeka@example.com', 'Thandeka', 'House'],
  ['# Staff Nurse\nGemma Hartley\n07700 900118', 'Gemma', 'Hartley'],
  ['# GH\n## Gemma Hartley', 'Gemma', 'Hartley'],
  ['# GH\n# Gemma\n# Hartley', 'Gemma', 'Hartley'],
  ['# Gemma Hartley\n# Florist', 'Gemma', 'Hartley'],
  ['# Gemma Hartley\n# Cheesemonger', 'Gemma', 'Hartley'],
  ['Gemma\nHartley', 'Gemma', 'Hartley'],
  ["Private & Confidential\nGemma Hartley's CV", 'Gemma', 'Hartley'],
  ['Gemma Hartley CV 2026', 'Gemma', 'Hartley'],
  ['CURRICULUM VITAE\nOF\nSIPHO DLAMINI', 'Sipho', 'Dlamini'],
  [
    'Gemma Hartley, 4 Mill Lane, York YO1 9ZZ, 07700 900118',
    'Gemma',
    'Hartley',
  ],
  ['Gemma Hartley gh77@example.com 07700 900118', 'Gemma', 'Hartley'],
  [
    'Rose Cottage\nVictoria Road\nYork\nGemma Hartley\nghartley@example.com',
    'Gemma',
    'Hartley',
  ],
  ["# Hey there, I'm Gemma Hartley", 'Gemma', 'Hartley'],
  ['# Anouk te Velde', 'Anouk', 'te Velde'],
  ['Name - Gemma Hartley', 'Gemma', 'Hartley'],
  ['1. Name :- Ravindra Patil', 'Ravindra', 'Patil'],
  ['Name: Vogt\nVorname: Henrike', 'Henrike', 'Vogt'],
  ['Nom : Claire Vasseur', 'Claire', 'Vasseur'],
  ["Father's Name: Imtiaz Baig\nName: Sana Baig", 'Sana', 'Baig'],
  [
    'My name is Gemma Hartley and I have been working in hospitals for about ten years now.',
    'Gemma',
    'Hartley',
  ],
])('finds the name in %j', (top, firstName, lastName) => {
  expect(parseTop(top)).toMatchObject({ firstName, lastName });
});

test.each([
  '# Curriculum Vitae\nLeeds',
  '# gemma.com\ngemma@example.com',
  '# Candidate 4471\nSenior Quantity Surveyor',
  'Milton Keynes\nFull clean licence',
])('leaves the name empty in %j', top => {
  expect(parseTop(top)).toMatchObject({ firstName: null, lastName: null });
});

test('asks for review where a name could be divided another way', () => {
  expect(
    parseTop('# Helena Bonhurst Carver').fields.lastName.confidence,
  ).toBeLessThan(0.5);
  expect(parseTop('# Helena Carver').fields.lastName).toEqual({
    confidence: expect.toSatisfy(value => value >= 0.5),
    source: 'Helena Carver',
  });
});

test('asks for review of a name with two middle names', () => {
  const { fields } = parseTop(
    '# Omar Ali Hassan Saleh\nomar.saleh@example.com',
  );
  expect(fields.lastName.confidence).toBeLessThan(0.5);
});

test.each([
  ['# 王小明\n软件工程师', '小明', '王'],
  ['# 个人简历\n姓名：李伟', '伟', '李'],
  ['# 个人简历\n## 欧阳静怡\n武汉', '静怡', '欧阳'],
  ['# 陳 美 玲', '美玲', '陳'],
  ['# 履歴書\nやまだ たろう\n氏名\t山田\u3000太郎', '太郎', '山田'],
  ['# 東海林 さくら', 'さくら', '東海林'],
  ['# 佐々木健', '健', '佐々木'],
  ['# 田中翔', '翔', '田中'],
  ['# 김민준\n간호사', '민준', '김'],
  ['# 이력서\n성명: 남궁서연', '서연', '남궁'],
])(
  'finds the Chinese, Japanese or Korean name in %j',
  (top, firstName, lastName) => {
    const resume = parseTop(`${top}\ncv2027@example.com`);
    expect(resume).toMatchObject({ firstName, lastName });
    expect(resume.fields.lastName.confidence).toBeGreaterThanOrEqual(0.5);
  },
);

test('asks for review of an unspaced Japanese name with an unknown surname', () => {
  const resume = parseTop('氏名: 篠原直樹');
  expect(resume).toMatchObject({ firstName: '直樹', lastName: '篠原' });
  expect(resume.fields.lastName.confidence).toBeLessThan(0.5);
});

test('does not take a Chinese job title for a name', () => {
  expect(parseTop('# 个人简历\n软件工程师').lastName).toBeNull();
});
