import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button, IconButton, Screen } from '../../components/kit';
import type { ScreenProps } from '../../navigation/useAppNavigation';
import { IdentityFields, PowerFields, SideFields } from './RoleFields';
import { useRoleEditor } from './useRoleEditor';

export function CustomRoleScreen({ route }: ScreenProps<'CustomRole'>): ReactElement {
  const editor = useRoleEditor(route.params?.roleId);
  const nameField = useRef<TextInput>(null);

  function save(): void {
    if (!editor.save()) nameField.current?.focus();
  }

  return (
    <Screen
      title={editor.isNew ? 'New role' : 'Edit role'}
      back
      actions={
        !editor.isNew && <IconButton icon="trash-can-outline" label="Delete role" onPress={editor.remove} />
      }
      footer={<Button label="Save role" disabled={!editor.canSave} onPress={save} />}
    >
      <IdentityFields editor={editor} nameRef={nameField} />
      <SideFields editor={editor} />
      <PowerFields editor={editor} />
    </Screen>
  );
}
