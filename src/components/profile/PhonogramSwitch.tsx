import type { ReactNode } from 'react';

import { SwitchRow } from '../SwitchRow';

interface PhonogramSwitchProps {
  value: boolean;
  onChange: (phonogramsAsUnit: boolean) => void;
}

export function PhonogramSwitch(props: PhonogramSwitchProps): ReactNode {
  return (
    <SwitchRow title="Phonograms as unit" subtitle="Show “igh” in night as one sound" {...props} />
  );
}
