import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Pill, Preload, Row, Screen, TextSheet } from '../../../components/kit';
import type { Directory } from '../../../engine/people';
import { newId } from '../../../services/entropy';
import { t, words } from '../../../services/words';
import { useGroups } from '../../../stores/groups';
import { AddPersonSheet } from '../AddPersonSheet';
import { GroupChips } from '../GroupChips';
import { PeopleGrid } from '../PeopleGrid';
import { useDirectory, useLastTable } from '../useFigures';
import { DeckButtons } from './DeckButtons';
import { GroupSheet } from './GroupSheet';
import { LeanCard, useLean } from './LeanCard';
import { useAttendance } from './useAttendance';

type OpenSheet = { kind: 'add'; name: string } | { kind: 'newGroup' | 'group' } | null;

function WhosHere({ directory, lastTable }: { directory: Directory; lastTable: string[] }): ReactElement {
  const { groupId, playing, shown, here, ticked, choose, toggle, tick, untickAll } = useAttendance(
    directory,
    lastTable,
  );
  const lean = useLean(playing.circle);
  const [leaning, setLeaning] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const newName = sheet?.kind === 'add' ? sheet.name : '';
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
      footer={<DeckButtons here={here} targetBalance={lean && leaning ? lean.targetBalance : 0} />}
    >
      <GroupChips groupId={groupId} choose={choose}>
        <Pill icon="plus" label={t('people.newGroup')} onPress={() => setSheet({ kind: 'newGroup' })} />
      </GroupChips>
      <PeopleGrid
        listing={groupId}
        people={shown}
        searched={directory.everyone}
        ticked={ticked}
        onPress={toggle}
        onAdd={add}
      >
        {lean && <LeanCard lean={lean} wanted={leaning} onChange={setLeaning} />}
        <Row wrap style={styles.tools}>
          <Pill label={t('people.untickAll')} disabled={here.length === 0} onPress={untickAll} />
          {groupId !== null && (
            <Pill label={t('people.editGroup')} onPress={() => setSheet({ kind: 'group' })} />
          )}
        </Row>
      </PeopleGrid>
      <Preload open={sheet?.kind === 'add'}>
        <AddPersonSheet key={newName} initial={newName} onAdded={tick} onClose={close} />
      </Preload>
      {sheet?.kind === 'newGroup' && (
        <TextSheet
          title={t('people.newGroup')}
          label={t('people.groupName')}
          initial=""
          onSave={saveGroup}
          onClose={close}
        />
      )}
      {playing.groupId !== null && (
        <Preload key={playing.groupId} open={sheet?.kind === 'group'}>
          <GroupSheet key={directory.everyone.length} groupId={playing.groupId} onClose={close} />
        </Preload>
      )}
    </Screen>
  );
}

export function WhosHereScreen(): ReactElement {
  const lastTable = useLastTable();
  const directory = useDirectory();
  return directory && lastTable ? (
    <WhosHere directory={directory} lastTable={lastTable} />
  ) : (
    <Screen back scroll={false} title={t('people.whosHere')} />
  );
}

const styles = StyleSheet.create({ tools: { justifyContent: 'center' } });
