import { expect, test } from 'vitest';

import { createGateQuestion, getExpectedAnswer } from './gateQuestion';

test('each question adds two two-digit numbers, with a different answer from the last', () => {
  let previousQuestion = createGateQuestion();
  for (let index = 0; index < 1000; index++) {
    const question = createGateQuestion(previousQuestion);
    expect(`${question.leftAddend} + ${question.rightAddend}`).toMatch(/^\d\d \+ \d\d$/);
    expect(getExpectedAnswer(question)).not.toBe(getExpectedAnswer(previousQuestion));
    previousQuestion = question;
  }
});
