import { applyCorrections } from './applyCorrections';

it('replaces only a whole word', () => {
  expect(applyCorrections('La mesa es aquí.', [{ original: 'es', corrected: 'está' }])).toBe('La mesa está aquí.');
});

it('treats pattern characters as text', () => {
  expect(applyCorrections('Cuesta 5$ (más).', [{ original: '5$ (más)', corrected: '$& 5' }])).toBe('Cuesta $& 5.');
});
