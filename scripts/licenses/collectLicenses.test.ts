import licenses from '../../assets/licenses.json';
import { collectLicenses } from './collectLicenses';

const installedWorks = collectLicenses();

test('assets/licenses.json is current with `npm run generate:licenses`', () => {
  const listedWorks = licenses.works.map(({ termsIndex, ...work }) => ({
    ...work,
    terms: licenses.terms[termsIndex],
  }));

  expect(listedWorks).toEqual(installedWorks);
});

test('every work has a licence and its terms', () => {
  expect(installedWorks.filter((work) => !work.license || !work.terms)).toEqual([]);
});
