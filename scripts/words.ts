// Lists what each translation, or each one named, lacks or gets wrong, with the English beside it.
import { faultsOf } from './words/faults';
import { LANGUAGE_IDS, languageIn } from './words/folders';

const asked = process.argv.slice(2);

for (const id of asked.length > 0 ? asked : LANGUAGE_IDS) {
  if (!LANGUAGE_IDS.includes(id)) {
    console.error(`There is no folder src/data/messages/${id}. There are: ${LANGUAGE_IDS.join(', ')}.`);
    process.exit(2);
  }
  const faults = faultsOf(languageIn(id));
  for (const { where, problem, english } of faults)
    console.log(`${where}: ${problem}${english ? `\n    ${english}` : ''}`);
  console.log(`${id}: ${faults.length} to mend`);
  if (faults.length > 0) process.exitCode = 1;
}
