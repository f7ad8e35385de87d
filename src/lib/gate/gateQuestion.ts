const MIN_ADDEND = 11;
const MAX_ADDEND = 89;

export interface GateQuestion {
  leftAddend: number;
  rightAddend: number;
}

export function getExpectedAnswer({ leftAddend, rightAddend }: GateQuestion): number {
  return leftAddend + rightAddend;
}

function pickAddend(): number {
  return MIN_ADDEND + Math.floor(Math.random() * (MAX_ADDEND - MIN_ADDEND + 1));
}

/** Returns a sum that needs a carry, and whose answer differs from `previousQuestion`'s. */
export function createGateQuestion(previousQuestion?: GateQuestion): GateQuestion {
  const question = { leftAddend: pickAddend(), rightAddend: pickAddend() };
  const needsCarry = (question.leftAddend % 10) + (question.rightAddend % 10) > 10;
  const isRepeated =
    previousQuestion !== undefined &&
    getExpectedAnswer(previousQuestion) === getExpectedAnswer(question);
  return needsCarry && !isRepeated ? question : createGateQuestion(previousQuestion);
}
