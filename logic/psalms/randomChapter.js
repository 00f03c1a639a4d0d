/** Maps `randomNumber`, from 0 up to but excluding 1, to one of the chapters. */
export function pickRandomChapter(chapterNumbers, randomNumber) {
  return chapterNumbers[Math.floor(randomNumber * chapterNumbers.length)];
}
