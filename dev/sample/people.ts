// Everyone and every firm in the sample agency is fictional.

export const testLogins = [
  { name: 'Maya Okafor', email: 'maya@example.com' },
  { name: 'Tom Lindqvist', email: 'tom@example.com' },
  { name: 'Priya Nair', email: 'priya@example.com' },
  { name: 'Leo Prentice', email: 'leo@example.com' },
] as const;

export const candidateNames = `
  Noor Haddad, Felix Brandt, Inês Carvalho, Owen Pryce, Mei Tanaka, Jonas Weber, Amara Osei,
  Lucia Ferraro, Ravi Menon, Hana Novak, Callum Reid, Zainab Bello, Elena Petrova, Marcus Hale,
  Sofia Lindgren, Dev Kapoor, Tess Morgan, Harriet Colley, Imran Sadiq, Niamh O'Rourke,
  Peter Adebayo, Joanne Whitaker, Mateusz Zielinski, Chloe Barraclough, Anil Thomas, Freya Dunmore,
  Blessing Moyo, Karen Ashworth, Jomar Villanueva, Siân Griffiths, Aisha Warsame, Daniel Thorne,
  Gary Stockdale, Ionut Marin, Kelly Brannigan, Tunde Fashola, Agnieszka Król, Dean Hartley,
  Yusuf Demir, Lorna McAllister, Victor Nkemelu, Imogen Rusk, Samir Benali, Paula Esteves,
  Wren Callaghan, Kwame Boateng`
  .split(',')
  .map(name => name.trim());
