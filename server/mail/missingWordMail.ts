import type { MailContent } from './mailer';

export function renderMissingWordMail(word: string): MailContent {
  return {
    subject: `Missing word: ${word}`,
    text: `A reader met a word that is not in the Wordsill dictionary:\n\n${word}\n`,
  };
}
