import type { KeyboardLayout, PhonicsModel } from '../store/profiles';

export const phonicsModelOptions = {
  blended: {
    value: 'blended',
    label: 'Blended',
    description: 'Syllables first, then their sounds',
  },
  synthetic: {
    value: 'synthetic',
    label: 'Synthetic',
    description: 'Sound by sound, then the blend',
  },
  analytic: {
    value: 'analytic',
    label: 'Analytic',
    description: 'Onset and rime, then the syllable',
  },
} as const satisfies Record<PhonicsModel, object>;

export const keyboardLayoutOptions = {
  qwerty: { value: 'qwerty', label: 'QWERTY' },
  abc: { value: 'abc', label: 'ABC' },
} as const satisfies Record<KeyboardLayout, object>;
