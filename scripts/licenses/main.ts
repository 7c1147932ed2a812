/** Writes assets/licenses.json, which the Licences screen shows. Works with the same terms share one copy. */
import { writeFileSync } from 'node:fs';

import { collectLicenses } from './collectLicenses';

const licensedWorks = collectLicenses();
const distinctTerms = [...new Set(licensedWorks.map((work) => work.terms))];
const works = licensedWorks.map(({ terms, ...work }) => ({
  ...work,
  termsIndex: distinctTerms.indexOf(terms),
}));

writeFileSync('assets/licenses.json', `${JSON.stringify({ works, terms: distinctTerms }, null, 2)}\n`);
