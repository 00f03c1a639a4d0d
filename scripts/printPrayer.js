import {RITES} from '../logic/prayers/rites';
import {compilePrayer} from './content/prayers/compilePrayer';
import {getRecitedLines} from './content/prayers/recitedLines';
import {loadScripture} from './content/scripture/loadScripture';

function printPrayer(prayerId, rite) {
  if (!RITES.includes(rite)) {
    throw new Error(`Usage: npm run print:prayer -- ID ${RITES.join('|')}`);
  }
  const scripture = loadScripture();
  const prayer = compilePrayer(prayerId, scripture);
  console.log(getRecitedLines(prayer, rite, scripture).join('\n'));
}

try {
  printPrayer(...process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
