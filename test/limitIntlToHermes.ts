/** Removes the Intl members that Hermes lacks. Import it before any module that reads Intl. */
const HERMES_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) if (!HERMES_MEMBERS.includes(name)) delete Intl[name];
