import type { Voice } from './voices';

const ACCENTS_BY_REGION: Partial<Record<string, string>> = {
  AU: 'Australian',
  CA: 'Canadian',
  GB: 'British',
  IE: 'Irish',
  IN: 'Indian',
  NG: 'Nigerian',
  NZ: 'New Zealand',
  US: 'American',
  ZA: 'South African',
};

/** Android names a voice by its id: "en-us-x-sfg-local", "en-US-SMTf00" or "en-US-language". */
const ANDROID_NAME_PATTERN = /^en-\w\w-(?:x-)?(.+?)(?:-local)?$/i;

export function formatVoiceName({ name }: Voice): string {
  const code = ANDROID_NAME_PATTERN.exec(name)?.[1];
  if (!code) return name;
  return ['language', 'default'].includes(code) ? 'Standard voice' : `Voice ${code.toUpperCase()}`;
}

export function formatVoiceAccent({ language }: Voice): string {
  const accent = ACCENTS_BY_REGION[language.toUpperCase().split('-')[1]];
  return accent ? `${accent} English` : 'English';
}
