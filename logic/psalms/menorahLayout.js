import {estimateWidthInEms} from '../text/textWidth';

export const MENORAH_CHAPTER_NUMBER = 67;

// Drawing units. The origin is at the top of the stem's axis; x grows rightward.
export const MENORAH = {
  width: 360,
  height: 524,
  branchSpacing: 51,
  branchWidth: 40,
  branchTopY: 50,
  arcCenterY: 232,
  stemBottomY: 494,
  fontSize: 16,
};

/** Signed distances of the seven branches from the stem, from right to left. */
export const BRANCH_OFFSETS = [3, 2, 1, 0, -1, -2, -3].map(
  step => step * MENORAH.branchSpacing,
);

const TEXT_MARGIN = 10;
const MAX_WORD_GAP = 22;
const STRAIGHT_LENGTH = MENORAH.arcCenterY - MENORAH.branchTopY;

/** A side branch ends where it meets the edge of the stem. */
function getBranchLength(offset) {
  return offset === 0
    ? MENORAH.stemBottomY - MENORAH.branchTopY
    : STRAIGHT_LENGTH +
        (Math.abs(offset) * Math.PI) / 2 -
        MENORAH.branchWidth / 2;
}

/** `rotation` turns right-to-left text to run down the branch, in radians. */
function getBranchPoint(offset, distance) {
  if (offset === 0 || distance <= STRAIGHT_LENGTH) {
    return {
      x: offset,
      y: MENORAH.branchTopY + distance,
      rotation: -Math.PI / 2,
    };
  }
  const radius = Math.abs(offset);
  const arcAngle = (distance - STRAIGHT_LENGTH) / radius;
  return {
    x: offset * Math.cos(arcAngle),
    y: MENORAH.arcCenterY + radius * Math.sin(arcAngle),
    rotation: -Math.PI / 2 + Math.sign(offset) * arcAngle,
  };
}

/** Returns the words of `verseText` with their centers along one branch. */
export function layOutBranchWords(verseText, offset) {
  const words = verseText.match(/[^ ־]+־?/g).map(text => ({
    text,
    width: estimateWidthInEms(text) * MENORAH.fontSize,
  }));
  const textWidth = words.reduce((sum, {width}) => sum + width, 0);
  const freeLength = getBranchLength(offset) - TEXT_MARGIN - textWidth;
  const gap = Math.min(MAX_WORD_GAP, freeLength / words.length);

  let distance = TEXT_MARGIN;
  return words.map(word => {
    const center = getBranchPoint(offset, distance + word.width / 2);
    distance += word.width + gap;
    return {...word, ...center};
  });
}
