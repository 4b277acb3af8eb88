import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Pill, Row, Screen, TextSheet } from '../../../components/kit';
import type { Directory } from '../../../engine/people/directory';
import { newId } from '../../../services/entropy';
import { t, words } from '../../../services/words';
import { useGroups } from '../../../stores/groups';
import { AddPersonSheet } from '../AddPersonSheet';
import { GroupChips } from '../GroupChips';
import { PeopleGrid } from '../PeopleGrid';
import { useDirectory } from '../useFigures';
import { DeckButtons } from './DeckButtons';
import { GroupSheet } from './GroupSheet';
import { useAttendance } from './useAttendance';

type OpenSheet = { kind: 'add'; name: string } | { kind: 'newGroup' | 'group' } | null;

function WhosHere({ directory }: { directory: Directory }): ReactElement {
  const { groupId, shown, here, ticked, choose, toggle, tick, untickAll } = useAttendance(directory);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const close = (): void => setSheet(null);
  const add = (name: string): void => setSheet({ kind: 'add', name });

  function saveGroup(name: string): string | null {
    const id = newId();
    const problem = useGroups.getState().save(id, { name, memberIds: [...ticked] });
    if (!problem) choose(id);
    return problem && words(problem);
  }

  return (
    <Screen
      back
      scroll={false}
      title={t('people.whosHere')}
      subtitle={t('people.playing', { count: here.length })}
      actions={<IconButton icon="account-plus" label={t('people.add')} onPress={() => add('')} />}
      footer={<DeckButtons here={here} targetBalance={0} />}
    >
      <GroupChips groupId={groupId} choose={choose}>
        <Pill icon="plus" label={t('people.newGroup')} onPress={() => setSheet({ kind: 'newGroup' })} />
      </GroupChips>
      <PeopleGrid
        key={groupId}
        people={shown}
        searched={directory.everyone}
        ticked={ticked}
        onPress={toggle}
        onAdd={add}
      >
        <Row wrap style={styles.tools}>
          <Pill label={t('people.untickAll')} disabled={here.length === 0} onPress={untickAll} />
          {groupId !== null && (
            <Pill label={t('people.editGroup')} onPress={() => setSheet({ kind: 'group' })} />
          )}
        </Row>
      </PeopleGrid>
      {sheet?.kind === 'add' && <AddPersonSheet initial={sheet.name} onAdded={tick} onClose={close} />}
      {sheet?.kind === 'newGroup' && (
        <TextSheet
          title={t('people.newGroup')}
          label={t('people.groupName')}
          initial=""
          onSave={saveGroup}
          onClose={close}
        />
      )}
      {sheet?.kind === 'group' && groupId !== null && <GroupSheet groupId={groupId} onClose={close} />}
    </Screen>
  );
}

export function WhosHereScreen(): ReactElement {
  const directory = useDirectory();
  return directory ? (
    <WhosHere directory={directory} />
  ) : (
    <Screen back scroll={false} title={t('people.whosHere')} />
  );
}

const styles = StyleSheet.create({ tools: { justifyContent: 'center' } });
