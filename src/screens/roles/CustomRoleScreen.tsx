import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button, IconButton, Screen } from '../../components/kit';
import type { ScreenProps } from '../../navigation/useAppNavigation';
import { t } from '../../services/words';
import { IdentityFields, PowerFields, SideFields } from './RoleFields';
import { useRoleEditor } from './useRoleEditor';

export function CustomRoleScreen({ route }: ScreenProps<'CustomRole'>): ReactElement {
  const editor = useRoleEditor(route.params?.roleId);
  const nameField = useRef<TextInput>(null);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);

  async function save(): Promise<void> {
    if ((await editor.save()) !== 'badName') return;
    // `focus` does nothing for a field that still has the cursor.
    scroller.current?.scrollTo({ y: 0, animated: false });
    nameField.current?.focus();
  }

  return (
    <Screen
      title={t(editor.isNew ? 'roleScreens.newRole' : 'roleScreens.editRole')}
      back
      scrollRef={scroller}
      actions={
        !editor.isNew && (
          <IconButton icon="trash-can-outline" label={t('roleScreens.deleteRole')} onPress={editor.remove} />
        )
      }
      footer={<Button label={t('roleScreens.saveRole')} disabled={!editor.canSave} onPress={save} />}
    >
      <IdentityFields editor={editor} nameRef={nameField} />
      <SideFields editor={editor} />
      <PowerFields editor={editor} />
    </Screen>
  );
}
