import { type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../design/dimensions';
import type { StudentProfile } from '../../../lib/store/profiles';
import { AppText } from '../../AppText';
import { FieldRow } from '../../FieldRow';
import { Icon } from '../../Icon';
import { ListRow } from '../../ListRow';
import { Avatar } from '../../profile/Avatar';
import { Touchable } from '../../Touchable';

interface ReaderFieldProps {
  profiles: StudentProfile[];
  value: StudentProfile;
  onChange: (studentId: string) => void;
}

export function ReaderField({ profiles, value, onChange }: ReaderFieldProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const nameId = useId();

  function selectReader(studentId: string): void {
    onChange(studentId);
    setIsExpanded(false);
  }

  return (
    <View>
      <Touchable
        label="Reader"
        accessibilityHint={value.name}
        aria-describedby={nameId}
        aria-expanded={isExpanded}
        feedback="fade"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <FieldRow label="Reader">
          <AppText id={nameId} style={styles.name}>
            {value.name}
          </AppText>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size="sm" />
        </FieldRow>
      </Touchable>
      {isExpanded && (
        <View role="radiogroup" aria-label="Reader" style={styles.options}>
          {profiles.map((profile) => (
            <ListRow
              key={profile.id}
              role="radio"
              aria-checked={profile === value}
              title={profile.name}
              leading={<Avatar profile={profile} />}
              trailingIcon={profile === value ? 'check' : undefined}
              onPress={() => selectReader(profile.id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, minWidth: 0 },
  options: { paddingBottom: spacing.xs },
});
