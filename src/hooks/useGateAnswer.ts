import { useState } from 'react';

import { createGateQuestion, type GateQuestion, getExpectedAnswer } from '../lib/gate/gateQuestion';
import { openGate } from '../lib/store/session';
import { updateSettings } from '../lib/store/settings';
import { useKeyDown } from './useKeyDown';
import { useServices } from './useServices';

const MAX_ANSWER_LENGTH = 3;

export interface GateAnswer {
  question: GateQuestion;
  answer: string;
  wasRejected: boolean;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  submitAnswer: () => void;
}

export function useGateAnswer(): GateAnswer {
  const { database } = useServices();
  const [question, setQuestion] = useState(() => createGateQuestion());
  const [answer, setAnswer] = useState('');
  const [wasRejected, setWasRejected] = useState(false);

  function appendDigit(digit: string): void {
    setAnswer((digits) => (digits + digit).slice(0, MAX_ANSWER_LENGTH));
  }

  function deleteDigit(): void {
    setAnswer((digits) => digits.slice(0, -1));
  }

  function submitAnswer(): void {
    if (answer === '') return;
    if (Number(answer) === getExpectedAnswer(question)) {
      openGate();
      updateSettings(database, { gatePassedAt: database.getCurrentTime().toISOString() });
      return;
    }
    setQuestion(createGateQuestion(question));
    setAnswer('');
    setWasRejected(true);
  }

  useKeyDown((key) => {
    if (/^\d$/.test(key)) appendDigit(key);
    else if (key === 'Backspace') deleteDigit();
    else if (key === 'Enter') submitAnswer();
    else return false;
    return true;
  });

  return { question, answer, wasRejected, appendDigit, deleteDigit, submitAnswer };
}
