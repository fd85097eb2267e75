import { findEntry } from '../../../../test/content';
import { buildConjugationTable, type TableTense } from './conjugationTable';

async function conjugateVerb(lemma: string, tense: TableTense) {
  const table = buildConjugationTable(lemma, (await findEntry(lemma)).verbInflection!);
  return table.tenses.find(row => row.tense === tense)?.forms ?? [];
}

it.each<[string, TableTense, string]>([
  ['parecer', 'pres', 'parezco, pareces, parece, parecemos, parecéis, parecen'],
  ['nevar', 'pres', 'nieva'],
  ['soler', 'imp', ''],
  ['esparcir', 'subj', 'esparza, esparzas, esparza, esparzamos, esparzáis, esparzan'],
  ['salir', 'imp', 'sal, salga, salgamos, salid, salgan'],
  ['correr', 'imp', 'corre, corra, corramos, corred, corran'],
  ['mantener', 'imp', 'mantén, mantenga, mantengamos, mantened, mantengan'],
  ['sentarse', 'imp', 'siéntate, siéntese, sentémonos, sentaos, siéntense'],
  ['irse', 'imp', 'vete, váyase, vámonos, idos, váyanse'],
  ['dormir', 'subj', 'duerma, duermas, duerma, durmamos, durmáis, duerman'],
  ['seguir', 'pres', 'sigo, sigues, sigue, seguimos, seguís, siguen'],
  ['enviar', 'pres', 'envío, envías, envía, enviamos, enviáis, envían'],
  ['leer', 'pret', 'leí, leíste, leyó, leímos, leísteis, leyeron'],
  ['ver', 'pret', 'vi, viste, vio, vimos, visteis, vieron'],
  ['conducir', 'subjRa', 'condujera, condujeras, condujera, condujéramos, condujerais, condujeran'],
  ['volver', 'perf', 'he vuelto, has vuelto, ha vuelto, hemos vuelto, habéis vuelto, han vuelto'],
])('conjugates %s in %s', async (lemma, tense, expectedForms) => {
  expect((await conjugateVerb(lemma, tense)).map(({ form }) => form).join(', ')).toBe(expectedForms);
});

it('marks only the irregular forms', async () => {
  const irregularForms = (await conjugateVerb('hacer', 'pres')).filter(form => form.isIrregular);

  expect(irregularForms.map(({ form }) => form)).toEqual(['hago']);
});
