import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePhotoImport } from '../../hooks/capture/usePhotoImport';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ProblemScreen } from '../ProblemScreen';
import { ScreenHeader } from '../ScreenHeader';
import { ImportProgress } from './ImportProgress';

const EXPLANATIONS = {
  denied: {
    title: 'The camera is turned off',
    message: 'I need it to take a photo of your page. Ask a grown-up to allow it.',
  },
  unavailable: {
    title: 'I can’t find a camera',
    message: 'Another app may be using it. You can pick a photo or type your word.',
  },
};

interface CameraProblemProps {
  problem: keyof typeof EXPLANATIONS;
  onRetry: () => void;
}

export function CameraProblem({ problem, onRetry }: CameraProblemProps): ReactNode {
  const { isShort } = useWindowLayout();
  const { isImporting, openPicker } = usePhotoImport('replace');

  const primaryButton =
    problem === 'denied' ? (
      <Button
        label="Open settings"
        icon="lock"
        onPress={() => router.navigate('/settings/camera-access')}
      />
    ) : (
      <Button label="Try again" icon="refresh-cw" onPress={onRetry} />
    );
  const footer = (
    <>
      <ButtonRow>
        <Button label="Photos" icon="image" variant="secondary" onPress={openPicker} />
        <Button
          label="Type"
          icon="type"
          variant="secondary"
          onPress={() => router.replace('/type')}
        />
        {isShort && primaryButton}
      </ButtonRow>
      {!isShort && primaryButton}
    </>
  );
  return (
    <>
      <ProblemScreen
        header={<ScreenHeader exitButton="back" title="Camera" />}
        icon="camera-off"
        {...EXPLANATIONS[problem]}
      >
        {footer}
      </ProblemScreen>
      {isImporting && <ImportProgress />}
    </>
  );
}
