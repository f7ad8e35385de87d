import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useGoBack } from '../../hooks/useGoBack';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StudentProfile } from '../../lib/store/profiles';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Section } from '../Section';
import { TextFieldRow } from '../TextFieldRow';
import { ColorPicker } from './ColorPicker';
import { DeleteProfileButton } from './DeleteProfileButton';
import { PhonicsFields } from './PhonicsFields';
import { TrackerFields } from './TrackerFields';

export function ProfileEditor({ profile }: { profile: StudentProfile | undefined }): ReactNode {
  const form = useProfileForm(profile);
  const nameInputRef = useRef<TextInput>(null);
  const goBack = useGoBack();
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  // In an effect, because the guard is released only by the render that follows the save.
  useEffect(() => {
    if (form.isSaved) goBack();
  }, [form.isSaved, goBack]);

  function handleSave(): void {
    if (!form.saveProfile()) nameInputRef.current?.focus();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={profile?.name ?? 'New reader'} exitButton="close">
          <Button label="Save" onPress={handleSave} style={styles.saveButton} />
        </ScreenHeader>
      }
    >
      <ListGroup>
        <TextFieldRow
          ref={nameInputRef}
          label="Name"
          placeholder="First name"
          value={form.fields.name}
          errorMessage={form.nameError}
          autoFocus={!profile}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(name) => form.changeFields({ name })}
        />
      </ListGroup>
      <Section title="Card colour">
        <ColorPicker
          label="Card colour"
          value={form.fields.cardColor}
          onChange={(cardColor) => form.changeFields({ cardColor })}
        />
      </Section>
      <PhonicsFields form={form} />
      <TrackerFields form={form} />
      {profile && (
        <View style={styles.deletion}>
          <DeleteProfileButton profile={profile} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { paddingHorizontal: spacing.lg },
  deletion: { marginTop: spacing.lg },
});
