import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { layoutSizes } from '../../../design/dimensions';
import { useReportPeriod } from '../../../hooks/reports/useReportPeriod';
import { useSendReport } from '../../../hooks/reports/useSendReport';
import { useTeacherEmail } from '../../../hooks/reports/useTeacherEmail';
import { useActiveProfile } from '../../../hooks/useProfiles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { StudentProfile } from '../../../lib/store/profiles';
import { ListGroup } from '../../ListGroup';
import { TextFieldRow } from '../../TextFieldRow';
import { PeriodFields } from './PeriodFields';
import { ReaderField } from './ReaderField';
import { ReportPreview } from './ReportPreview';

/** An estimate in points, so that a long address gets a line of its own and is not cut off. */
const CHARACTER_WIDTH = 10;

/** `profiles` must not be empty. */
export function ReportForm({ profiles }: { profiles: StudentProfile[] }): ReactNode {
  const [studentId, setStudentId] = useState(useActiveProfile()?.id);
  const student = profiles.find(({ id }) => id === studentId) ?? profiles[0];
  const emailField = useTeacherEmail();
  const emailInputRef = useRef<TextInput>(null);
  const { width, isNarrow } = useWindowLayout();
  const isEmailLong =
    emailField.text.length * CHARACTER_WIDTH > Math.min(width, layoutSizes.maxContentWidth) / 2;
  const period = useReportPeriod();
  const sendReport = useSendReport();

  function handleSend(): void {
    const email = emailField.validateEmail();
    if (email === null) return emailInputRef.current?.focus();
    emailInputRef.current?.blur();
    void sendReport({ studentId: student.id, email, ...period.range });
  }

  return (
    <>
      <ListGroup>
        <TextFieldRow
          ref={emailInputRef}
          label="Teacher email"
          placeholder="name@school.org"
          isStacked={isNarrow || isEmailLong}
          value={emailField.text}
          errorMessage={emailField.errorMessage}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={emailField.changeText}
        />
        <ReaderField profiles={profiles} value={student} onChange={setStudentId} />
      </ListGroup>
      <PeriodFields period={period} />
      {period.errorMessage === undefined && (
        <ReportPreview studentId={student.id} range={period.range} onSend={handleSend} />
      )}
    </>
  );
}
