import { DIFFICULTIES, findDifficulties, MINIMAL_PAIRS } from './difficulties';
import { scoreTranscript } from './scoreTranscript';

it('matches 3 of 3 words when the recognizer writes digits', () => {
  expect(scoreTranscript('Tengo veintiún años.', 'tengo 21 años')).toMatchObject({ matchedCount: 3, percent: 100 });
});

it.each([
  ['¡Hola!', 'ola'],
  ['tuvo', 'tubo'],
  ['¿Cómo estás tú?', 'como estás tu'],
  ['Son doscientas libras.', 'son 200 libras'],
  ['Cuesta un euro con el diez por ciento.', 'cuesta 1 euro con el 10%'],
  ['A las ocho y media.', 'a las 8:30'],
  ['Son las ocho menos cuarto.', 'son las 7:45'],
  ['Cuesta tres euros con cincuenta.', 'cuesta 3,50 €'],
  ['Está a dos kilómetros.', 'está a 2 km'],
  ['Vamos a ver.', 'vamos haber'],
  ['Vivo aquí.', 'eh vivo aquí'],
])('gives "%s" full marks for the transcript "%s"', (target, transcript) => {
  expect(scoreTranscript(target, transcript).percent).toBe(100);
});

it('aligns the words after a missed one', () => {
  const { words } = scoreTranscript('Mi perro grande come mucho', 'mi perro come poco');

  expect(words.map(word => word.status)).toEqual(['matched', 'matched', 'missed', 'matched', 'substituted']);
});

describe.each(DIFFICULTIES)('the %s difficulty', difficulty => {
  it.each(MINIMAL_PAIRS[difficulty])('explains "%s" heard as "%s"', (target, transcript) => {
    expect(findDifficulties(scoreTranscript(target, transcript).words)).toEqual([difficulty]);
  });
});

it('gives no tip for an unrelated word', () => {
  expect(findDifficulties(scoreTranscript('perro', 'gato').words)).toEqual([]);
});
