import { useCallback, useState, type ReactElement } from 'react';
import { ask, Button, Pill, Row, Sheet, TextSheet } from '../../../components/kit';
import { peopleOf, toggled, type Person } from '../../../engine/people';
import { t, words } from '../../../services/words';
import { useGroups } from '../../../stores/groups';
import { usePeople } from '../../../stores/people';
import { PeopleGrid } from '../PeopleGrid';

/** A group's members and name. Each change is saved at once. */
export function GroupSheet({
  groupId,
  onClose,
}: {
  groupId: string;
  onClose: () => void;
}): ReactElement | null {
  const { groups, save, remove } = useGroups();
  const directory = usePeople((people) => people.directory);
  const group = groups.get(groupId);
  const members = new Set(peopleOf(directory, group?.memberIds ?? []).map(({ id }) => id));
  const [membersFirst] = useState(() =>
    [...directory.everyone].sort((a, b) => Number(members.has(b.id)) - Number(members.has(a.id))),
  );
  const [renaming, setRenaming] = useState(false);

  const toggle = useCallback(
    (person: Person) => {
      const latest = useGroups.getState().groups.get(groupId);
      if (latest) save(groupId, { ...latest, memberIds: toggled(latest.memberIds, person) });
    },
    [groupId, save],
  );
  if (!group) return null;
  const { name, memberIds } = group;

  function rename(typed: string): string | null {
    const problem = save(groupId, { name: typed, memberIds });
    return problem && words(problem);
  }

  async function askToDelete(): Promise<void> {
    const sure = await ask({
      title: t('people.deleteGroupTitle', { name }),
      message: t('people.deleteGroupDetail'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    onClose();
    remove(groupId);
  }

  return (
    <Sheet
      fill
      title={name}
      subtitle={t('people.members', { count: members.size })}
      onClose={onClose}
      footer={<Button label={t('common.done')} tone="quiet" onPress={onClose} />}
    >
      <PeopleGrid people={membersFirst} ticked={members} onPress={toggle}>
        <Row wrap>
          <Pill icon="pencil" label={t('people.renameGroup')} onPress={() => setRenaming(true)} />
          <Pill icon="trash-can-outline" label={t('people.deleteGroup')} onPress={askToDelete} />
        </Row>
      </PeopleGrid>
      {renaming && (
        <TextSheet
          title={t('people.renameGroup')}
          label={t('people.groupName')}
          initial={name}
          onSave={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </Sheet>
  );
}
